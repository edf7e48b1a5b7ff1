import type {Terms} from '../pattern';
import {stitchAbbreviation, type StitchForm} from '../stitches';
import type {Inked} from './cells';
import {yarnLetter} from './chart';
import {fromOtherSide, type ChartStitch} from './palette';
import {findRepeats, totalOf, type Part, type Repeat} from './repeats';

export interface Voice {
  terms: Terms;
  wrongSide: boolean;
  /** Whether each run names its yarn. */
  coloured: boolean;
  /** Spirals are toys' work, whose patterns say "inc" and "dec". */
  spiral: boolean;
  /** How a repeat that ends the row ends: "to end". Null counts every repeat instead. */
  toEnd: string | null;
}

const timesInWords = (times: number) => (times === 2 ? 'twice' : `${times} times`);
export const stitchesInWords = (count: number) => (count === 1 ? '1 st' : `${count} sts`);

export const abbreviated = ({code, form}: ChartStitch, {terms, wrongSide, spiral}: Voice) =>
  spiral && (code === 'inc' || code === 'dec')
    ? code
    : stitchAbbreviation(wrongSide ? fromOtherSide(form) : form, terms);

const bracketed = (words: string, times: number) =>
  times > 1 ? `[${words}] ${timesInWords(times)}` : words;

/** A run as one phrase: "k3", "4 dc". Null for a stitch that is never written with a number. */
function counted(form: StitchForm, short: string, times: number, knitted: boolean) {
  if (form.stitch === 'k' || form.stitch === 'p') return short.replace(/^./, `$&${times}`);
  if (form.stitch === 'slip') return short.replace(' ', ` ${times} `);
  if (form.stitch === 'ch') return `ch ${times}, skip ${times}`;
  if (form.stitch === 'skip') return `skip ${times}`;
  return knitted || form.uses || form.makes ? null : `${times} ${short}`;
}

function inWords(parts: Part<Inked>[], voice: Voice): string {
  const phrases = parts.map((part, at) => {
    if ('parts' in part) return bracketed(inWords(part.parts, voice), part.times);
    const {stitch, yarn} = part.item;
    const form = voice.wrongSide ? fromOtherSide(stitch.form) : stitch.form;
    const short = abbreviated(stitch, voice);
    const knitted = stitch.craft === 'knit';
    const inYarn = (words: string) => {
      if (!voice.coloured || !stitch.takesYarn) return words;
      if (knitted) return `${words} in ${yarnLetter(yarn)}`;
      const last = parts[at - 1];
      const inHand =
        last && 'item' in last && last.item.stitch.takesYarn && last.item.yarn === yarn;
      return inHand ? words : `with ${yarnLetter(yarn)}, ${words}`;
    };
    const run = counted(form, short, part.times, knitted);
    return run ? inYarn(run) : bracketed(inYarn(short), part.times);
  });
  return phrases.join(', ');
}

const usedBy = (parts: Part<Inked>[]) => totalOf(parts, ({stitch}) => stitch.uses);

/** "k2, *yo, k2tog; rep from * to last 2 sts, k2". The star goes to a repeat of half the row or more. */
export function phraseStitches(stitches: Inked[], voice: Voice): string {
  const parts = findRepeats(stitches);
  const main = parts.find(
    (part): part is Repeat<Inked> =>
      'parts' in part && usedBy([part]) > 0 && 2 * totalOf([part], () => 1) >= stitches.length,
  );
  if (!main || voice.toEnd === null) return inWords(parts, voice);

  const at = parts.indexOf(main);
  const [before, after] = [parts.slice(0, at), parts.slice(at + 1)];
  const left = usedBy(after);
  if (after.length > 0 && left === 0) return inWords(parts, voice);
  const until = left === 0 ? voice.toEnd : `to last ${left === 1 ? 'st' : `${left} sts`}`;
  const starred = `*${inWords(main.parts, voice)}; rep from * ${until}`;
  return [inWords(before, voice), starred, inWords(after, voice)].filter(Boolean).join(', ');
}
