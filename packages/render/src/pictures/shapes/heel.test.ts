import {expect, it} from 'vitest';
import {layOut} from '../../fabric';
import {workOf} from '../../fabric/test/cloths';
import {withHeel} from './heel';

const FLAP_SOCK = `Cast on 24 sts and join in the round.
Rnds 1-20: Knit.
Row 1 (RS): K12, place next 12 sts on hold, turn. (12 sts)
Row 2: Purl.
Row 3: Knit.
Row 4: Purl.
Rnd 1: K12, pick up and knit 2 sts, k12 from the holder, pick up and knit 2 sts. (28 sts)
Rnd 2: *K5, k2tog; rep from * to end. (24 sts)
Rnds 3-20: Knit.`;

it('draws the foot beyond a heel flap as long as a leg of as many rounds', () => {
  const {work, heel} = withHeel({work: workOf('knit', FLAP_SOCK)});
  const {rows} = layOut(work, {craft: 'knit', form: 'wrapped'});
  const leg = rows[heel[0] - 1].top;
  const foot = rows.at(-1).top - rows[heel[1] - 1].top;
  expect(foot / leg).toBeCloseTo(1, 1);
});
