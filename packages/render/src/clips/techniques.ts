import {CROCHET_TECHNIQUES} from './crochet';
import {KNIT_TECHNIQUES} from './knit';
import type {Technique} from './technique';

/** Every technique, by the id of its clip. */
export const TECHNIQUES: Record<string, Technique> = {
  ...CROCHET_TECHNIQUES,
  ...KNIT_TECHNIQUES,
};
