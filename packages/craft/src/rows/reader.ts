import {parseRow} from './grammar/row';
import {judge} from './judge';
import {lex} from './lexer/lex';
import {LIMITS} from './limits';
import {chainRulesIn} from './notes';
import type {ReaderSettings, RowReader} from './reading';
import {vocabularyOf} from './specials';
import {edgeFor} from './work/chains';
import {type Plan, planOf} from './work/plan';

/** A reader for one size of one pattern: text → tokens → tree → stitches. */
export function createRowReader({
  craft,
  terms,
  size = 0,
  abbreviations,
  notes = '',
}: ReaderSettings): RowReader {
  const knit = craft === 'knit';
  const vocabulary = vocabularyOf(craft, terms, abbreviations);
  const chainRules = chainRulesIn(notes, vocabulary);
  const plans = new Map<string, Plan>();

  function planFor(text: string): Plan {
    if (text.length > LIMITS.characters) return planOf([{kind: 'unread', shapes: true}]);
    let plan = plans.get(text);
    if (!plan) {
      if (plans.size >= LIMITS.cachedRows) plans.clear();
      plans.set(text, (plan = planOf(parseRow(lex(text, vocabulary, size), {knit, size}))));
    }
    return plan;
  }

  return {
    read(text, fabric, {printed, unit} = {}) {
      const plan = planFor(text);
      const job = {
        plan,
        fabric: edgeFor(plan, fabric),
        knit,
        chainRules,
        printed,
        unit,
        stepsLeft: LIMITS.steps,
      };
      const reading = judge(job);
      if (reading.verdict.kind === 'agreed' || reading.kind !== 'row' || !fabric.otherwise)
        return reading;
      const second = judge({...job, fabric: fabric.otherwise, stepsLeft: LIMITS.steps});
      return second.verdict.kind === 'agreed' ? second : reading;
    },
  };
}
