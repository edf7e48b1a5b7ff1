import type {WorkedStitch} from '../rows';

export interface NextStitch {
  /** What comes first and adds nothing to the count: chains, skips, a join. */
  first: {stitch: WorkedStitch; times: number}[];
  /** Null once the row's count is reached. */
  stitch: WorkedStitch | null;
  /** Which of the stitches that an increase or a shell makes is next, from 1. */
  part: number;
}

/** What to do after `made` stitches of a row, counted as its printed total counts them. */
export function nextStitch(stitches: readonly WorkedStitch[], made: number): NextStitch {
  const first: NextStitch['first'] = [];
  let count = 0;
  for (const stitch of stitches) {
    if (count + stitch.counts > made) return {first, stitch, part: made - count + 1};
    if (count === made) {
      const run = first.at(-1);
      if (run?.stitch.stitch === stitch.stitch) run.times++;
      else first.push({stitch, times: 1});
    }
    count += stitch.counts;
  }
  return {first, stitch: null, part: 1};
}
