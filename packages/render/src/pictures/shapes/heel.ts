import type {Work} from '@loopling/craft';
import {clamp, times} from '../../maths';
import {rowsDoneAt, rowsOf} from '../pieces';
import type {PlannedPart} from '../plan';

/**
 * A sock as one tube. Rounds in the heel's colour stand in for its turned rows, and fan out into a
 * wedge when the tube is bent there. `heel` has the rounds done at each end of that wedge.
 */
export function withHeel(part: PlannedPart): {work: Work[]; heel: number[]} {
  const rows = rowsOf(part.work);
  const inRounds = rows.filter(row => row.unit === 'round');
  const rounds = inRounds.length ? inRounds : rows;
  const turnedAt = inRounds.length ? rows.findIndex(row => row.unit === 'row') : -1;
  const asked = part.heel === undefined ? undefined : rowsDoneAt(rounds, part.heel);
  const before = clamp(
    Math.round(asked ?? (turnedAt > 0 ? turnedAt : rounds.length / 2)),
    1,
    rounds.length,
  );
  const model = rounds[before - 1]!;
  const colour = rows[turnedAt]?.stitches()?.at(-1)?.colour;
  const stitches =
    model.stitches()?.map(stitch => ({...stitch, colour: colour ?? stitch.colour})) ?? null;
  const knitted = stitches?.some(({stitch}) => stitch === 'k' || stitch === 'p');
  const tall = stitches?.some(({stitch}) => stitch === 'dc' || stitch === 'hdc');
  const depth = Math.ceil((model.total ?? 24) * (knitted ? 0.4 : tall ? 0.17 : 0.31));
  const wedge = times(depth, (): Work => ({...model, number: null, stitches: () => stitches}));
  const opening = part.work.slice(0, part.work.indexOf(rows[0]!));
  // The round after the heel goes into its turned rows, which are left out, so it is drawn plain.
  const after = rounds
    .slice(before)
    .map((round, at) =>
      at === 0 && before === turnedAt ? {...round, stitches: () => null} : round,
    );
  return {
    work: [...opening, ...rounds.slice(0, before), ...wedge, ...after],
    heel: [before, before + depth],
  };
}
