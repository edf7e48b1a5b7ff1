import {readSteps, type Verdict} from '@loopling/craft';
import type {Problem} from '../source';
import {rowsIn} from '../stitches';
import type {WrittenFile} from '../writtenFile';

function faultOf(verdict: Verdict | null) {
  if (!verdict || verdict.kind === 'agreed') return null;
  if (verdict.kind === 'unchecked') return 'The reader cannot follow this row.';
  switch (verdict.fault) {
    case 'makes':
      return `The row makes ${verdict.makes} stitches, but says ${verdict.printed}.`;
    case 'uses':
      return `The row uses ${verdict.uses} stitches, but there are ${verdict.available}.`;
    case 'repeat':
      return `The repeat leaves ${verdict.leftOver} of ${verdict.available} stitches over.`;
  }
}

/** Every row of every size is read, and agrees. A line is reported for the first size at fault. */
export function checkRows({sized, lineOf}: WrittenFile): Problem[] {
  const problems = new Map<number, string>();
  for (const {name, instructions} of sized) {
    readSteps(instructions).forEach((reading, step) => {
      const faults = reading.lines.map(({verdict}) => faultOf(verdict));
      for (const work of reading.work()) {
        if (work.kind === 'row' && !work.stitches())
          faults[work.lineIndex] ??= faultOf({kind: 'unchecked'});
      }
      faults.forEach((fault, at) => {
        const line = lineOf.steps[step]?.[at] ?? lineOf.title;
        if (fault && !problems.has(line))
          problems.set(line, name ? `Size ${name}: ${fault}` : fault);
      });
    });
  }
  return [...problems].map(([line, cause]) => ({line, cause}));
}

/** No number is left out or given twice. */
export function* checkNumbering({sized, lineOf}: WrittenFile): Iterable<Problem> {
  for (const piece of sized[0]!.pieces) {
    const rows = rowsIn(piece);
    const slip = rows.find(
      ({number, text}, at) =>
        number &&
        (number > at + 1 ||
          (number > 1 && number === rows[at - 1]?.number && text !== rows[at - 1]?.text)),
    );
    if (slip)
      yield {
        line: lineOf.piece(piece.name),
        cause: `The numbering skips or repeats at ${slip.unit} ${slip.number}.`,
      };
  }
}

const REFERENCE =
  /\b(?:row|round|rnd)s? (\d+)(?:(?: and | to |-)(\d+))?(?: of (?:the|each) ([\w -]+))?/gi;

/** "Sew the ears to round 5 of the head" names a round that the head has. */
export function* checkReferences({sized, instructions, lineOf}: WrittenFile): Iterable<Problem> {
  const {pieces} = sized.at(-1)!;
  for (const [step, reading] of readSteps(instructions).entries()) {
    for (const [at, {text, verdict}] of reading.lines.entries()) {
      for (const [, first, last = first, owner = ''] of verdict ? [] : text.matchAll(REFERENCE)) {
        const named = pieces.filter(({name}) => owner.toLowerCase().startsWith(name.toLowerCase()));
        const most = Math.max(
          ...(named.length ? named : pieces).map(piece => rowsIn(piece).length),
        );
        if (Number(last) > most)
          yield {
            line: lineOf.steps[step]![at]!,
            cause: `There is no row or round ${last}; the piece has ${most}.`,
          };
      }
    }
  }
}
