import type {Terms} from '../pattern';
import {STITCHES} from '../stitches';
import {spreadOut} from './brackets';
import {cellOf, inkedAt, type Inked} from './cells';
import {isSpiral, isWrongSide, keyOf, yarnLetter, type Chart} from './chart';
import {fromOtherSide, stitchByCode} from './palette';
import {abbreviated, phraseStitches, stitchesInWords, type Voice} from './phrases';

const chainFor = ({stitch}: Pick<Inked, 'stitch'>) =>
  Math.max(1, STITCHES[stitch.form.stitch].turningChain);

/** A round that begins with a stitch of so many chains is too tall to run on from the last. */
const TALL = 3;

const ordinal = (number: number) => ({2: '2nd', 3: '3rd'})[number] ?? `${number}th`;

/** A ring has no stitches to skip, join or pick a loop of: it takes plain ones, as many as are made. */
const forRing = (stitches: Inked[]) =>
  stitches.flatMap(({stitch, yarn}) => {
    const plain = stitchByCode.get(stitch.code === 'ch' ? 'sc' : stitch.form.stitch)!;
    return new Array<Inked>(stitch.makes).fill(inkedAt(cellOf(plain, yarn))!);
  });

/** "knit", or "dc in each st across", for a row of one simple stitch. */
function evenRow(stitches: Inked[], voice: Voice, place: string) {
  const [first] = stitches;
  if (!first || stitches.length < 2 || stitches.some(each => each !== first)) return null;
  const {code, form, craft, uses} = first.stitch;
  const worked = voice.wrongSide ? fromOtherSide(form) : form;
  if (code === 'k' || code === 'p') return STITCHES[worked.stitch].name[voice.terms];
  if (craft === 'knit' || uses > 1 || form.post || code === 'ch' || code === 'skip') return null;
  return `${abbreviated(first.stitch, voice).replace(' in next st', '')} in each ${place} ${voice.toEnd}`;
}

/** A first row, which names the chain that its first stitch goes in. */
function fromChain(chain: string, stitches: Inked[], voice: Voice) {
  const {uses, code} = stitches[0]!.stitch;
  const first = phraseStitches(stitches.slice(0, 1), voice);
  const placed =
    uses > 1 || code === 'ch' || code === 'skip'
      ? `starting in ${chain}, ${first}`
      : first.replace(/( in next st)?$/, ` in ${chain}`);
  const rest = evenRow(stitches, voice, 'ch') ?? phraseStitches(stitches.slice(1), voice);
  return rest ? `${placed}, ${rest}` : placed;
}

/** Words a chart's rows. `y` is a row of the chart, and `number` says when it is being worked. */
export function createRowWriter(chart: Chart, terms: Terms) {
  const {craft, worked} = chart;
  const columns = spreadOut(chart, 'columns');
  const key = keyOf(chart);
  const namesYarns = key.yarns.some(yarn => yarn > 0);
  const spiral = isSpiral(chart);
  const runsOn = ([first]: Inked[]) => spiral && chainFor(first!) < TALL;
  const toEnd = craft === 'knit' ? 'to end' : worked === 'flat' ? 'across' : 'around';

  /** In working order. */
  function stitchesOf(y: number, number: number) {
    const row = chart.rows[y] ?? '';
    const stitches = columns.map(x => inkedAt(row, x)).filter(each => each !== undefined);
    return isWrongSide(chart, number) ? stitches : stitches.reverse();
  }

  function crochetRow(stitches: Inked[], voice: Voice, isFirst: boolean) {
    const chains = chainFor(stitches[0]!);
    const lift = chains > 1 ? `ch ${chains} (does not count as a st)` : 'ch 1';
    if (isFirst && worked === 'flat')
      return fromChain(`${ordinal(chains + 1)} ch from hook`, stitches, voice);
    let body;
    if (!isFirst) body = evenRow(stitches, voice, 'st') ?? phraseStitches(stitches, voice);
    else if (worked === 'round') body = fromChain('first ch', stitches, voice);
    else {
      const inRing = phraseStitches(forRing(stitches), {...voice, toEnd: null});
      body = `${inRing.includes(',') ? `(${inRing})` : inRing} in ring`;
    }
    if (worked === 'flat') return `${lift}, turn, ${body}`;
    return runsOn(stitches) ? body : `${lift}, ${body}, join`;
  }

  return {
    key,
    /** Whether a round runs on from the last, with no chain or join. */
    spirals: (y: number) => spiral && runsOn(stitchesOf(y, 1)),

    /** The line before row 1, which is row `y` and takes `uses` stitches. */
    beginning(y: number, uses: number) {
      const stitches = stitchesOf(y, 1);
      const yarn = stitches.find(({stitch}) => stitch.takesYarn)?.yarn ?? 0;
      const words =
        craft === 'knit'
          ? `cast on ${stitchesInWords(uses)}${worked === 'flat' ? '' : ' and join in the round, taking care not to twist'}`
          : {
              flat: `ch ${uses + chainFor(stitches[0]!)}`,
              round: `ch ${uses} and join with a sl st to the first ch, taking care not to twist`,
              ring: 'make a magic ring',
            }[worked];
      return namesYarns
        ? `With ${yarnLetter(yarn)}, ${words}.`
        : `${words[0]!.toUpperCase()}${words.slice(1)}.`;
    },

    /** Without label or total. Empty for a row of no stitches. */
    write(y: number, number: number): string {
      const stitches = stitchesOf(y, number);
      if (stitches.length === 0) return '';
      const yarns = new Set(stitches.filter(each => each.stitch.takesYarn).map(({yarn}) => yarn));
      const voice = {
        terms,
        toEnd,
        spiral,
        wrongSide: isWrongSide(chart, number),
        coloured: yarns.size > 1,
      };
      const words =
        craft === 'knit'
          ? (evenRow(stitches, voice, 'st') ?? phraseStitches(stitches, voice))
          : crochetRow(stitches, voice, number === 1).replaceAll(', with ', '; with ');
      return namesYarns && yarns.size === 1
        ? `with ${yarnLetter([...yarns][0]!)}, ${words}`
        : words;
    },
  };
}
