import {CROCHET_TECHNIQUES} from './crochet';
import type {Technique} from './technique';

/** Every technique, by the id of its clip. */
export const TECHNIQUES: Record<string, Technique> = {
  ...CROCHET_TECHNIQUES,
};
