import type {YarnPath} from '../../fabric/cloth';
import {clamp, distance, times} from '../../maths';
import type {Body} from './body';

const PITCH = 0.8;

/** Thick yarn behind the stitches of a stuffed piece, in their colour, so that no daylight shows. */
export function backingOf(body: Body): YarnPath[] {
  const {skin, form} = body;
  const {bounds, columns, stepX, stepY} = skin.grid;
  const lines = Math.max(1, Math.round((bounds.top - bounds.bottom) / PITCH));
  const pitch = (bounds.top - bounds.bottom) / lines;
  const votes = times(lines, () => ({colour: null as string | null, lead: 0, deepest: 0}));
  for (const {points, colour} of form.cloth.paths) {
    for (let at = 0; at < points.length; at += 6) {
      const vote =
        votes[clamp(Math.floor((points[at + 1]! - bounds.bottom) / pitch), 0, lines - 1)]!;
      if (!vote.lead) vote.colour = colour;
      vote.lead += vote.colour === colour ? 1 : -1;
      vote.deepest = Math.min(vote.deepest, points[at + 2]!);
    }
  }
  return votes.flatMap(({colour, deepest}, line) => {
    const y = bounds.bottom + (line + 0.5) * pitch;
    const behind = clamp(0.1 - deepest, 0.58, 1.3);
    if (form.wrapped) {
      const across = (x: number) => distance(skin.at(x, y).point, skin.at(x + 0.5, y).point) / 2;
      const inset = Math.min(behind, across(0));
      const corners = Math.ceil(clamp(4 * across(0.25), 8, 64));
      const points = times(corners + 1, corner => [corner / corners, y, -inset]).flat();
      return [{points, radius: clamp(0.78 * inset, 0.2, 0.46), colour}];
    }
    const row = Math.round((y - bounds.bottom) / stepY) * columns;
    const inside = body.surface.inside.subarray(row, row + columns);
    const paths: YarnPath[] = [];
    let points: number[] = [];
    for (let column = 0; column <= columns; column++) {
      const x = bounds.left + column * stepX;
      // Near the seam there is no room behind the stitches.
      if (inside[column] && form.moulds[0]!(x, y)[2] > behind) points.push(x, y, -behind);
      else if (points.length) {
        paths.push({points, radius: 0.44, colour});
        points = [];
      }
    }
    return paths;
  });
}
