import type {Craft, Terms} from '../pattern';
import {
  makesOf,
  stitchAbbreviation,
  STITCHES,
  usesOf,
  type StitchForm,
  type StitchId,
} from '../stitches';

/** A stitch that a cell can hold, as it looks from the right side. */
export interface ChartStitch {
  /** What a saved design calls it. It never changes. */
  code: string;
  index: number;
  craft: Craft;
  form: StitchForm;
  cells: number;
  uses: number;
  makes: number;
  /** False where no yarn is worked, so that the stitch has no colour. */
  takesYarn: boolean;
}

const plain = (...ids: StitchId[]) => Object.fromEntries(ids.map(stitch => [stitch, {stitch}]));

const crosses = (front: number, back: number, purl = false): Record<string, StitchForm> =>
  Object.fromEntries(
    (['right', 'left'] as const).map(lean => [
      `${front}/${back}${lean[0]}${purl ? 'p' : ''}c`,
      {stitch: 'cable', cable: {front, back, lean, purl}},
    ]),
  );

const FORMS: Record<string, StitchForm> = {
  ...plain('k', 'p', 'yo', 'k2tog', 'ssk', 'cdd', 'm1l', 'm1r', 'kfb', 'mb'),
  sl: {stitch: 'slip', yarn: 'back'},
  slf: {stitch: 'slip', yarn: 'front'},
  ktbl: {stitch: 'k', loop: 'back'},
  ptbl: {stitch: 'p', loop: 'back'},
  ...plain('p2tog', 'ssp', 'pfb'),
  k3tog: {stitch: 'k2tog', uses: 3},
  sssk: {stitch: 'ssk', uses: 3},
  ...crosses(1, 1),
  ...crosses(2, 2),
  ...crosses(3, 3),
  ...crosses(1, 1, true),
  ...crosses(2, 1, true),
  ...crosses(2, 2, true),
  ...plain('sc', 'hdc', 'dc', 'tr', 'ch', 'sl-st'),
  inc: {stitch: 'sc', makes: 2},
  dec: {stitch: 'sc', uses: 2},
  ...plain('puff', 'bobble', 'popcorn', 'cluster'),
  scblo: {stitch: 'sc', loop: 'back'},
  scflo: {stitch: 'sc', loop: 'front'},
  hdcblo: {stitch: 'hdc', loop: 'back'},
  hdcflo: {stitch: 'hdc', loop: 'front'},
  fpdc: {stitch: 'dc', post: 'front'},
  bpdc: {stitch: 'dc', post: 'back'},
  hdcinc: {stitch: 'hdc', makes: 2},
  hdcdec: {stitch: 'hdc', uses: 2},
  dcinc: {stitch: 'dc', makes: 2},
  dcdec: {stitch: 'dc', uses: 2},
  fan: {stitch: 'dc', makes: 3},
  dc3tog: {stitch: 'dc', uses: 3},
  shell: {stitch: 'dc', makes: 5},
  ...plain('dtr', 'skip'),
};

export const CHART_STITCHES = Object.entries(FORMS).map(([code, form], index): ChartStitch => ({
  code,
  index,
  form,
  craft: STITCHES[form.stitch].craft,
  cells: form.cable ? usesOf(form) : 1,
  // On a grid a chain stands over the stitch that it skips.
  uses: code === 'ch' ? 1 : usesOf(form),
  makes: makesOf(form),
  takesYarn: form.stitch !== 'slip' && form.stitch !== 'skip',
}));

/** Each craft's stitches, its plainest first. */
export const PALETTES: Record<Craft, ChartStitch[]> = {
  knit: CHART_STITCHES.filter(({craft}) => craft === 'knit'),
  crochet: CHART_STITCHES.filter(({craft}) => craft === 'crochet'),
};

export const plainStitchOf = (craft: Craft) => PALETTES[craft][0]!;

const BY_WORDING = new Map(CHART_STITCHES.map(each => [stitchAbbreviation(each.form, 'us'), each]));

/** Other ways to work what a symbol shows. */
const ALIKE: Record<string, string> = {skp: 'ssk', sk2p: 'sssk', sl: 'sl', m1: 'm1l'};

export const stitchByCode = new Map(CHART_STITCHES.map(each => [each.code, each]));

export function chartStitchOf(form: StitchForm): ChartStitch | undefined {
  if (form.stitch === 'special') return undefined;
  const wording = stitchAbbreviation(form, 'us');
  return BY_WORDING.get(wording) ?? stitchByCode.get(ALIKE[wording.toLowerCase()] ?? '');
}

export function mirrorImageOf(stitch: ChartStitch): ChartStitch {
  const {form} = stitch;
  const lean = form.cable?.lean === 'left' ? 'right' : 'left';
  const cable = form.cable && ({...form.cable, lean} as const);
  return chartStitchOf({...form, stitch: STITCHES[form.stitch].mirror, cable}) ?? stitch;
}

const OPPOSITE = {front: 'back', back: 'front', third: 'third'} as const;

/** What to work on one side for `form` to show on the other. */
export const fromOtherSide = (form: StitchForm): StitchForm => ({
  ...form,
  stitch: STITCHES[form.stitch].wrongSide,
  yarn: form.stitch === 'slip' ? OPPOSITE[form.yarn ?? 'front'] : undefined,
  post: form.post && OPPOSITE[form.post],
  loop: form.loop && STITCHES[form.stitch].craft === 'crochet' ? OPPOSITE[form.loop] : form.loop,
});

/** Short enough to stand under a symbol. */
export const shortName = (form: StitchForm, terms: Terms) =>
  stitchAbbreviation(form, terms).replace('next st', '1');
