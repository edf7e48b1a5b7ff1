import {findTerms, STITCHES, type Abbreviation, type StitchId} from '@loopling/craft';
import type {Header} from './header';
import {sizeList} from './measures';
import type {PatternFile} from './patternFile';
import {stitchesOf} from './stitches';
import {YARNS} from './yarns';

export const gaugeOf = ({gauge}: Header) =>
  `${gauge.stitches} sts and ${gauge.rows} rows to 10 cm in ${gauge.over}`;

const toBuy = (amount: number) =>
  amount > 20 ? 5 * Math.ceil(amount / 5) : Math.max(1, Math.ceil(amount));

/** `metres` has one entry for each size. */
export function materialsOf({colours, yarn, notions}: Header, metres: Map<string, number>[]) {
  const weight = YARNS[yarn.weight];
  const thickness = yarn.weight === 'dk' ? weight.name : yarn.weight;
  const yarns = Object.entries(colours).map(([letter, [shade]]) => {
    const amount = (perMetre: number) =>
      sizeList(metres.map(size => toBuy(perMetre * size.get(letter)!)));
    return `Yarn ${letter}: ${amount(1)} m or ${amount(100 / weight.metres)} g of ${thickness} ${yarn.fibre} in ${shade}`;
  });
  const supplies = [...notions, 'tapestry needle and scissors'];
  return [...yarns, ...supplies.map(supply => supply.replace(/^./, first => first.toUpperCase()))];
}

/** The pattern's own stitches, and every short form that its steps use. */
export function abbreviationsOf({subject: {instructions}}: PatternFile): Abbreviation[] {
  const key = new Map(instructions.abbreviations.map(entry => [entry.term.toLowerCase(), entry]));
  for (const line of new Set(instructions.steps.flatMap(({text}) => text.split('\n')))) {
    for (const {span, name} of findTerms(line, instructions)) {
      const term = line.slice(span.start, span.end).toLowerCase();
      const isShort =
        !/[a-z]{6}/.test(term) && term.length + 2 <= name.length && !name.split(' ').includes(term);
      if (isShort && !key.has(term)) key.set(term, {term, meaning: name});
    }
  }
  return [...key.values()].sort((a, b) => a.term.localeCompare(b.term));
}

const EVERYWHERE = new Set<StitchId>([
  'ch',
  'sl-st',
  'skip',
  'k',
  'cast-on',
  'bind-off',
  'hold',
  'special',
]);

export function keywordsOf({header, sized}: PatternFile) {
  const stitches = new Set(
    sized[0]!.pieces.flatMap(({work}) => work.flatMap(stitchesOf)).map(({stitch}) => stitch),
  );
  const names = [...stitches].filter(id => !EVERYWHERE.has(id)).map(id => STITCHES[id].name.us);
  return [
    ...new Set([
      header.kind,
      ...header.tags,
      header.gauge.over,
      header.yarn.fibre,
      ...names.sort(),
    ]),
  ];
}
