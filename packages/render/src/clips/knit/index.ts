import {DECREASING} from './techniques/decreasing';
import {EDGES} from './techniques/edges';
import {INCREASING} from './techniques/increasing';
import {MOVING} from './techniques/moving';
import {PLAIN_STITCHES} from './techniques/plain';

export const KNIT_TECHNIQUES = {
  ...EDGES,
  ...PLAIN_STITCHES,
  ...MOVING,
  ...INCREASING,
  ...DECREASING,
};
