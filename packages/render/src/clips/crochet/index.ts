import {IN_ROUNDS} from './techniques/inRounds';
import {OPENWORK} from './techniques/openwork';
import {PLAIN_STITCHES} from './techniques/plain';
import {POST_STITCHES} from './techniques/posts';
import {SHAPING} from './techniques/shaping';
import {STARTING} from './techniques/starting';
import {TEXTURED} from './techniques/textured';

export const CROCHET_TECHNIQUES = {
  ...STARTING,
  ...PLAIN_STITCHES,
  ...SHAPING,
  ...IN_ROUNDS,
  ...OPENWORK,
  ...POST_STITCHES,
  ...TEXTURED,
};
