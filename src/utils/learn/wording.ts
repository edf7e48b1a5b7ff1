import type {Profile, VideoCard} from '@loopling/contract';
import {convertTerms} from '@loopling/craft';
import {forHand} from '@loopling/render';
import {capitalised} from '@utils/trackerWords';

export type Wording = (text: string) => string;

/** A text that compares the two sets of names would be nonsense in one of them. */
const NAMES_TERMS = /\b(US|UK|American|British)\b/;

/** Words of a teacher's prose, which no row would use. Each keeps its capital. */
const BRITISH: [RegExp, string][] = [
  [/\bbinding(?=[ -]off\b)/gi, 'casting'],
  [/\b(?:bind(?=s?[ -]off)|bound(?=[ -]off\b))/gi, 'cast'],
  [/\bgauge\b/gi, 'tension'],
  [/\bstockinette(?: stitch)?\b/gi, 'stocking stitch'],
];

const inBritish = (text: string) =>
  BRITISH.reduce(
    (changed, [american, british]) =>
      changed.replace(american, word => (/^[A-Z]/.test(word) ? capitalised(british) : british)),
    text,
  );

/** A teacher's words for this learner's hand, in this learner's terms. */
export function worded(
  text: string,
  craft: VideoCard['craft'],
  {leftHanded, terms}: Pick<Profile, 'leftHanded' | 'terms'>,
) {
  const handed = forHand(text, leftHanded ? 'left' : 'right');
  if (terms !== 'uk' || NAMES_TERMS.test(text)) return handed;
  return inBritish(convertTerms(handed, craft === 'both' ? 'crochet' : craft, 'us', 'uk'));
}

export const formatSize = (bytes: number) =>
  bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
