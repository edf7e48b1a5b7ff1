import type {Cloth} from '../../fabric/cloth';
import {TURN} from '../strands';
import type {Form} from './form';
import type {Mould} from './skin';

/** A tube gathered round a hair elastic. */
export function scrunchie(cloth: Cloth): Form {
  const height = cloth.rows.at(-1)!.top;
  const thickness = Math.max(1.2, height / 3.2);
  const ring = Math.max(
    1.8 * thickness,
    Math.max(...cloth.rows.map(row => row.width)) / TURN / 3.6,
  );
  const mould: Mould = (x, y) => {
    const round = TURN * x;
    // Only the upper side shows, so the fabric is spent there, from the hole outwards.
    const over = TURN * (0.58 - 0.72 * (y / height));
    const ruffle = Math.sin(
      9 * round + 1.3 * Math.sin(3 * round) + 0.9 * Math.sin(over + 2 * round),
    );
    const puff = thickness * (1 + 0.34 * ruffle);
    const reach = ring + puff * Math.cos(over);
    return [-reach * Math.cos(round), ring + reach * Math.sin(round), 0.85 * puff * Math.sin(over)];
  };
  return {cloth, wrapped: true, moulds: [mould], length: 2 * ring};
}

/** Rounds that start at the hole, go over the top and come back beneath to meet the first. */
export function doughnut(cloth: Cloth): Form {
  const height = cloth.rows.at(-1)!.top;
  const thickness = height / TURN;
  const ring = Math.max(
    1.5 * thickness,
    Math.max(...cloth.rows.map(row => row.width)) / TURN - thickness,
  );
  const mould: Mould = (x, y) => {
    const over = (TURN * y) / height;
    const reach = ring - thickness * Math.cos(over);
    return [
      reach * Math.sin(TURN * x),
      thickness * (1 + Math.sin(over)),
      -reach * Math.cos(TURN * x),
    ];
  };
  return {cloth, wrapped: true, moulds: [mould], length: 2 * thickness, filled: true};
}
