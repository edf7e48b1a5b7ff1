import {BASIC_TECHNIQUES} from './basics';
import {CROCHET_TECHNIQUES} from './crochet';
import {KNIT_TECHNIQUES} from './knit';
import type {Technique} from './technique';

/** Every technique, by the id of its clip. */
export const TECHNIQUES: Record<string, Technique> = {
  ...BASIC_TECHNIQUES,
  ...CROCHET_TECHNIQUES,
  ...KNIT_TECHNIQUES,
};
