import type {Profile, VideoCard} from '@loopling/contract';
import {convertTerms} from '@loopling/craft';
import {forHand} from '@loopling/render';

export type Wording = (text: string) => string;

/** A text that compares the two sets of names would be nonsense in one of them. */
const NAMES_TERMS = /\b(US|UK|American|British)\b/;

/** A teacher's words for this learner's hand, in this learner's terms. */
export function worded(
  text: string,
  craft: VideoCard['craft'],
  {leftHanded, terms}: Pick<Profile, 'leftHanded' | 'terms'>,
) {
  const handed = forHand(text, leftHanded ? 'left' : 'right');
  if (NAMES_TERMS.test(text)) return handed;
  return convertTerms(handed, craft === 'both' ? 'crochet' : craft, 'us', terms ?? 'us');
}

export const formatSize = (bytes: number) =>
  bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
