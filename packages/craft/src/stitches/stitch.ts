import type {Craft, Terms} from '../pattern';

export type CrochetStitchId =
  | 'ch'
  | 'sl-st'
  | 'sc'
  | 'hdc'
  | 'dc'
  | 'tr'
  | 'dtr'
  | 'trtr'
  | 'crab'
  | 'puff'
  | 'bobble'
  | 'popcorn'
  | 'cluster'
  | 'picot'
  | 'skip'
  | 'ring';

export type KnitStitchId =
  | 'k'
  | 'p'
  | 'slip'
  | 'yo'
  | 'k2tog'
  | 'p2tog'
  | 'ssk'
  | 'ssp'
  | 'skp'
  | 'sk2p'
  | 'cdd'
  | 'cddp'
  | 'm1'
  | 'm1l'
  | 'm1r'
  | 'm1p'
  | 'm1lp'
  | 'm1rp'
  | 'lli'
  | 'rli'
  | 'kfb'
  | 'pfb'
  | 'mb'
  | 'cable'
  | 'cast-on'
  | 'bind-off'
  | 'pick-up'
  | 'hold'
  | 'drop'
  | 'wrap';

/** Ids follow US terms and never change. `special` is a stitch that the pattern itself defines. */
export type StitchId = CrochetStitchId | KnitStitchId | 'special';

export type InTerms = Record<Terms, string>;

export interface Stitch {
  id: StitchId;
  craft: Craft;
  name: InTerms;
  abbreviation: InTerms;
  /** Other spellings that mean this stitch in either terms. */
  aliases: string[];
  /** Stitches of the row below that it takes, and stitches that it leaves. */
  uses: number;
  makes: number;
  /** In single crochets or knitted rows. */
  height: number;
  turningChain: number;
  lean: 'left' | 'right' | null;
  /** Its mirror image. */
  mirror: StitchId;
  /** What to work on a wrong-side row for this stitch to show on the right side. */
  wrongSide: StitchId;
  level: 'beginner' | 'easy' | 'intermediate';
  /** One sentence, true in both US and UK terms. */
  meaning: string;
}

/** `front` stitches cross over `back` stitches, which are purled in a purl cross. */
export interface Cable {
  front: number;
  back: number;
  lean: 'left' | 'right';
  purl: boolean;
}

/** A stitch of the table, varied: sc2tog is `sc` that uses 2, an increase is `sc` that makes 2. */
export interface StitchForm {
  stitch: StitchId;
  uses?: number;
  makes?: number;
  /** One loop only; in knitting, `back` is "through the back loop". */
  loop?: 'front' | 'back' | 'third';
  post?: 'front' | 'back';
  /** Where the yarn is held while a stitch is slipped. */
  yarn?: 'front' | 'back';
  cable?: Cable;
  /** The pattern's own name for the special stitch that this is, or is part of. */
  special?: string;
}
