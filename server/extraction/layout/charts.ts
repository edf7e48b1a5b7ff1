import {splitWhere} from './lists';
import {linesOf, textOf, type Phrase} from './sheet';

const FEWEST_SYMBOLS = 12;

const isSymbols = ({text}: Phrase) => !/\d|\S\S/.test(text);

/** Leaves out charts that are typed as a grid of symbols, which only the page's picture can show. */
export const withoutCharts = (phrases: Phrase[]) =>
  linesOf(phrases)
    .flatMap(line => splitWhere(line, (before, phrase) => !isSymbols(before) || !isSymbols(phrase)))
    .filter(run => !isSymbols(run[0]) || textOf(run).split(' ').length < FEWEST_SYMBOLS)
    .flat();
