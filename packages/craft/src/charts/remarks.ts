import type {StepReading, Work} from '../steps';
import {readLine} from '../steps/line';
import type {Chart} from './chart';
import {noteOf} from './notes';

/** Words round a row's stitches that the chart's own steps say again in their way. */
const FRAME = `a across and around back beg beginning blo care cast ch chain change changing circle
  co color colour dc do each end first flo form from front hdc htr in join k knit last loop loops
  magic make more not of on once only p purl rep repeat ring rnd round row rs sc sl st stitch
  stitches sts taking the then times to top total tr turn twice twist using with work working ws
  x yarn`.split(/\s+/);

const wordsOf = (text: string) => text.toLowerCase().match(/\p{L}+/gu) ?? [];

/** A row's line as the sentences before its stitches, the words among them, and what follows. */
function partsOf({text, stitches}: Work) {
  const spans = stitches()!.map(({span}) => span);
  const start = readLine(text).label?.end ?? 0;
  const works = ({index, 0: found}: RegExpExecArray) =>
    spans.some(span => span.start < start + index + found.length && span.end > start + index);
  const body = text.slice(start);
  const sentences = [...body.matchAll(/[^.]+\.?/g)].filter(works);
  const [first, last] = [sentences[0], sentences.at(-1)];
  const [from, to] = [first?.index ?? 0, last ? last.index + last[0].length : body.length];
  const among = [...body.matchAll(/[^.,;:]+/g)]
    .filter(clause => clause.index >= from && clause.index < to && !works(clause))
    .join(' ');
  const after = body.slice(to).replace(/^\s*[([]\d[^)\]]*[)\]]\.?/, '');
  return {before: body.slice(0, from).trim(), among, after: after.trim()};
}

/**
 * What the lines say besides their stitches, as notes that find their way back into the steps.
 * Null where something is said in the middle of a row, as no note could say where.
 */
export function remarksOf(steps: StepReading[], chart: Chart, yarnNames: (string | null)[]) {
  const known = new Set([...FRAME, ...wordsOf(yarnNames.join(' '))]);
  const saysMore = (text: string) => wordsOf(text).some(word => !known.has(word));
  const remarks: string[] = [];
  let done = 0;
  const keep = (text: string) => remarks.push(noteOf(chart, done, text));

  for (const step of steps) {
    const work = step.work();
    for (const [at, {text, from}] of step.lines.entries()) {
      const own = work.filter(({lineIndex}) => lineIndex === at);
      const rows = own.filter(({kind}) => kind === 'row');
      if (rows[0]?.text === text) {
        const {before, among, after} = partsOf(rows[0]);
        if (saysMore(among)) return null;
        if (saysMore(before)) keep(before);
        done += rows.length;
        if (saysMore(after)) keep(after);
      } else if (rows.length > 0) {
        done += rows.length;
        if (step.rowCount === null && from === null) keep(text);
      } else if (own.length === 0 || done > 0 || remarks.length > 0 || saysMore(text)) keep(text);
    }
  }
  return remarks;
}
