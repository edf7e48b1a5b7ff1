import {existsSync} from 'node:fs';
import {planOf} from '@loopling/render/pictures';
import type {PatternFile} from '../patternFile';
import {photoPaths} from '../pictures';
import type {Problem} from '../source';
import {stitchesOf} from '../stitches';

const STARTS = /\b(magic ring|ch \d+|cast on|pick up|join)\b/i;
const ENDS = /\b(fasten off|bind off|cut (the yarns?|both yarns|[A-H])|graft)\b/i;

/** What the steps may call for, and the notion that must then be listed. */
const SUPPLIES: [RegExp, RegExp, string][] = [
  [/\bstuff\b/i, /stuffing/i, 'stuffing'],
  [/safety eye/i, /safety eye/i, 'safety eyes'],
  [/\b(marker|pm)\b/i, /marker/i, 'stitch markers'],
  [/\b\d\/\d [LR]P?C\b|cable needle/, /cable needle/i, 'a cable needle'],
  [/\bsew\b[^.]*\bbuttons?\b/i, /button/i, 'buttons'],
  [/\bmake\b[^.]*\bpompom/i, /pompom|card/i, 'a pompom maker'],
  [/\bcm card\b/i, /card/i, 'a piece of card'],
  [/\bpin (it|out|the|them)\b/i, /\bpins\b/i, 'pins'],
];

/** Every step is there, from the first loop to the last end, and so is all that they need. */
export function* checkCompleteness(file: PatternFile): Iterable<Problem> {
  const {header, description, subject, sized, lineOf} = file;
  const {steps} = subject.instructions;
  const textOf = (own: typeof steps) => own.map(({text}) => text).join('\n');
  const whole = textOf(steps);
  const lastLine = lineOf.steps.at(-1)!.at(-1)!;

  if (description.match(/[.!?](?= |$)/g)?.length !== 2)
    yield {line: lineOf.title, cause: 'Describe it in two sentences, under the title.'};

  for (const {name, work} of sized[0]!.pieces) {
    const line = lineOf.piece(name);
    if (!STARTS.test(textOf(steps.filter(({piece}) => piece === name).slice(0, 2))))
      yield {line, cause: 'Say how the piece starts: a magic ring, a chain, a cast-on or a join.'};
    if (!ENDS.test(textOf(steps.filter(({piece}) => piece === name))))
      yield {line, cause: 'Say how the piece ends: fasten off, bind off, graft or cut the yarn.'};
    const stray = work
      .flatMap(stitchesOf)
      .find(({colour}) => colour !== null && !(colour in header.colours));
    if (stray)
      yield {line, cause: `The piece uses yarn "${stray.colour}", which is not among the colours.`};
  }

  if (!/\bweave in\b/i.test(whole)) yield {line: lastLine, cause: 'Say to weave in the ends.'};
  if (!/\bstuff/i.test(whole) && planOf(subject).parts[0]?.shape === 'stuffed')
    yield {line: lastLine, cause: 'The picture is stuffed, so say when to stuff it.'};

  for (const letter of Object.keys(header.colours).slice(1)) {
    if (!new RegExp(`\\b${letter}\\b`).test(whole))
      yield {line: lineOf.header('colours', letter), cause: `No step uses yarn ${letter}.`};
  }
  for (const [calledFor, listed, name] of SUPPLIES) {
    if (calledFor.test(whole) && !header.notions.some(notion => listed.test(notion)))
      yield {line: lineOf.header('notions'), cause: `List ${name} among the notions.`};
  }
  for (const photo of photoPaths(file).filter(path => !existsSync(path)))
    yield {line: lineOf.header('photos'), cause: `There is no file ${photo}.`};
}
