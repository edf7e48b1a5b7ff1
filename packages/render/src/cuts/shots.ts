import type {StitchForm, StitchId, WorkedStitch} from '@loopling/craft';

/** The clips that show a stitch. `near` where they show a close relation and not the very stitch. */
export interface Shots {
  clips: string[];
  near: boolean;
}

export const exactly = (...clips: string[]): Shots => ({clips, near: false});
const nearly = (...clips: string[]): Shots => ({clips, near: true});
const repeated = (count: number, ...clips: string[]) =>
  Array.from({length: count}, () => clips).flat();

const SHOTS: Partial<Record<StitchId, Shots>> = {
  ch: exactly('ch'),
  'sl-st': exactly('sl-st'),
  skip: exactly('skip'),
  ring: exactly('magic-ring'),
  puff: exactly('puff'),
  bobble: exactly('bobble'),
  cluster: nearly('bobble'),
  popcorn: nearly('dc', ...repeated(4, 'dc-same')),
  picot: exactly('ch', 'ch', 'ch', 'sl-st'),
  k: exactly('k'),
  p: exactly('p'),
  slip: exactly('slip'),
  yo: exactly('yo'),
  k2tog: exactly('k2tog'),
  p2tog: exactly('p2tog'),
  ssk: exactly('ssk'),
  ssp: nearly('slip-knitwise', 'slip-knitwise', 'p2tog'),
  skp: exactly('slip-knitwise', 'k', 'psso'),
  sk2p: exactly('slip-knitwise', 'k2tog', 'psso'),
  cdd: nearly('slip-knitwise', 'slip-knitwise', 'k', 'psso', 'psso'),
  m1: exactly('m1l'),
  m1l: exactly('m1l'),
  m1r: exactly('m1r'),
  m1p: nearly('m1l'),
  m1lp: nearly('m1l'),
  m1rp: nearly('m1r'),
  kfb: exactly('kfb'),
  pfb: nearly('kfb'),
  mb: nearly('kfb', 'kfb', 'psso', 'psso', 'psso'),
  wrap: exactly('yarn-forward', 'slip', 'yarn-back'),
  'cast-on': exactly('cast-on'),
  'bind-off': exactly('bind-off'),
  'pick-up': exactly('pick-up'),
  hold: exactly(),
};

const HEIGHTS: Partial<Record<StitchId, string>> = {
  sc: 'sc',
  hdc: 'hdc',
  dc: 'dc',
  tr: 'tr',
  dtr: 'tr',
  trtr: 'tr',
};

/** Places that have a clip of their own. Elsewhere the stitch is shown under a V, or in a space. */
const INTO: Record<string, string> = {
  'sc ring': 'sc-in-ring',
  'sc chain': 'sc-in-chain',
  'sc space': 'sc-in-space',
  'dc space': 'dc-in-space',
  'sc back': 'sc-blo',
  'sc front': 'sc-flo',
  'hdc back': 'hdc-blo',
  'dc back': 'dc-blo',
};

export type Target = WorkedStitch['into']['kind'] | 'chain' | 'chain-ring';

const HOLES: Target[] = ['space', 'between', 'ring', 'chain-ring'];

function crochetShots(
  {stitch, uses = 1, makes = 1, loop, post}: StitchForm,
  base: string,
  target: Target,
): Shots {
  const isHole = HOLES.includes(target);
  if (uses > 1) {
    const joined = base === 'tr' ? 'dc' : base;
    const near = joined !== stitch || uses > 2 || isHole || Boolean(loop ?? post);
    return {clips: [`${joined}2tog`], near};
  }
  const placed = post ? `${post[0]}pdc` : INTO[`${base} ${loop ?? target}`];
  const isElsewhere = isHole || target === 'chain' || Boolean(loop);
  const near = base !== stitch || (post ? base !== 'dc' : isElsewhere && !placed);
  const inHole = isHole ? (placed ?? INTO[`${base} space`]) : undefined;
  const again = inHole ?? `${base}-same`;
  const isAgain = uses === 0 && (target === 'stitch' || target === 'chain') && !post;
  const first = inHole ?? (isAgain ? again : (placed ?? base));
  if (first === base && makes === 2 && base !== 'tr') return {clips: [`${base}-inc`], near};
  return {clips: [first, ...repeated(makes - 1, again)], near};
}

/** Null for a stitch that no clip shows. */
export function shotsOf(form: StitchForm, target: Target = 'stitch'): Shots | null {
  const {stitch, uses = 1, makes = 1, loop, cable} = form;
  const base = HEIGHTS[stitch];
  if (base) return crochetShots(form, base, target);
  if (stitch === 'cable') {
    const clips = [cable?.lean === 'right' ? 'cable-back' : 'cable-front'];
    return {
      clips,
      near: cable !== undefined && (cable.purl || cable.front !== 2 || cable.back !== 2),
    };
  }
  if (stitch === 'k' && loop) return exactly('k-tbl');

  const shots = SHOTS[stitch];
  if (!shots) return null;
  if (['cast-on', 'bind-off', 'pick-up', 'skip', 'yo'].includes(stitch))
    return exactly(...repeated(Math.max(uses, makes), ...shots.clips));
  const varied =
    Boolean(loop) || (uses > 2 && stitch !== 'sk2p') || makes > (stitch === 'kfb' ? 2 : 1);
  return varied ? nearly(...shots.clips) : shots;
}

/** The reader counts it as any other decrease, so only its words tell it apart. */
export const isInvisibleDecrease = ({stitch, uses, loop}: StitchForm, words: string) =>
  stitch === 'sc' && uses === 2 && !loop && /\binv/i.test(words);
