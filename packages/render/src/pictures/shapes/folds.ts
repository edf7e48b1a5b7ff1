import type {Cloth} from '../../fabric/cloth';
import {type Vector, add, clamp, ease, mix, runningLengths, times} from '../../maths';
import {TURN} from '../strands';
import {heightOf, widthOf} from './cloths';
import {indexOf, valueAt} from './lookUp';
import type {Mould} from './skin';

/** Flat, with the middle of its lower edge at the origin. */
export const spreadOut =
  ({bounds}: Cloth): Mould =>
  (x, y) => [x - (bounds.left + bounds.right) / 2, y - bounds.bottom, 0];

/** Rolls a point that lies `past` a crease back over it. `outwards` is square to the crease. */
function turnOver(point: Vector, past: number, outwards: Vector, radius: number): Vector {
  if (past <= 0) return point;
  const angle = Math.min(past / radius, Math.PI);
  const straight = past - angle * radius;
  const lift = mix(radius * (1 - Math.cos(angle)), 1.5, ease(straight, 0, 9 * radius));
  return add(add(point, outwards, radius * Math.sin(angle) - straight - past), [0, 0, lift]);
}

/** With the bottom right corner turned over, which shows the wrong side. */
export function cornerTurned(cloth: Cloth, share: number): Mould {
  const flat = spreadOut(cloth);
  const side = share * Math.min(widthOf(cloth), heightOf(cloth));
  const {right, bottom} = cloth.bounds;
  const outwards: Vector = [Math.SQRT1_2, -Math.SQRT1_2, 0];
  return (x, y) =>
    turnOver(flat(x, y), (x - right + bottom - y + side) * Math.SQRT1_2, outwards, 0.8 + side / 30);
}

/** A shawl with the tips of its wings folded in, so that it fills a square picture. */
export function wingsCrossed(cloth: Cloth): Mould {
  const [width, height] = [widthOf(cloth), heightOf(cloth)];
  const flat = spreadOut(cloth);
  return (x, y) => {
    const point = flat(x, y);
    const side = Math.sign(point[0]) || 1;
    const outwards: Vector = side > 0 ? [0.86, 0.51, 0] : [-0.8, 0.6, 0];
    const shoulder = side * width * (side > 0 ? 0.2 : 0.23);
    const past = (point[0] - shoulder) * outwards[0] + (point[1] - height) * outwards[1];
    return turnOver(point, past, outwards, 1 + width / 130);
  };
}

/** Folded up into a pocket, with the last `flap` of its length brought down over the front. */
export function foldedInHalf(cloth: Cloth, flap: number): Mould {
  const [width, height] = [widthOf(cloth), heightOf(cloth)];
  const side = (height * (1 - Math.min(flap, 0.33))) / 2;
  const flat = spreadOut(cloth);
  return (clothX, clothY) => {
    const [x, y] = flat(clothX, clothY);
    const up = Math.abs(y - side);
    const over = Math.max(0, up - side);
    const plump = Math.sqrt(clamp(1 - ((2 * x) / width) ** 4));
    const depth = (0.35 + Math.min(2, width / 14) * plump) * Math.sqrt(ease(up, 0, 3));
    const shut = flap ? mix(1, 0.45, ease(up - 2 * over, side - 4, side)) : 1;
    const z = y < side ? depth * shut : mix(-depth * shut, depth * shut + 1.1, ease(over, 0, 1.8));
    const lip = y < side ? -0.5 * ease(up, 0, side) : Math.sin(Math.PI * clamp(over / 1.8));
    // The cloth runs down the front, so x is reversed to keep its right side out.
    return [-x, up - 2 * over + lip + Math.min(over, 1.2), z];
  };
}

/** Rolled along its rows into a spiral that opens at the top, as for a rose. */
export function rolledUp(cloth: Cloth): Mould {
  const {right, bottom} = cloth.bounds;
  const [width, height] = [widthOf(cloth), heightOf(cloth)];
  const [core, layer] = [0.5, 0.85];
  const opening = width > 4 * height ? 0.7 : 0;
  return (x, y) => {
    const along = Math.max(0, width - (right - x));
    const radius = Math.sqrt(core * core + (along * layer) / Math.PI);
    const angle = (TURN * (radius - core)) / layer;
    const lean = opening * (along / width);
    const reach = radius + (y - bottom) * Math.sin(lean);
    return [reach * Math.sin(angle), (y - bottom) * Math.cos(lean), reach * Math.cos(angle)];
  };
}

const LOOP_X = [-21, -15, -1, 17, 22, 4, -17, -20, -4, 13, 22];
const LOOP_Y = [-56, -32, -8, 14, 36, 50, 43, 22, 3, -16, -42];

/** A long strip laid in a loop, one end over the other, with lengthwise folds at the neck. */
export function looped(cloth: Cloth): Mould {
  const [width, height] = [widthOf(cloth), heightOf(cloth)];
  const flat = spreadOut(cloth);
  const FINE = 20;
  const pathAt = (index: number): Vector => [
    valueAt(LOOP_X, index / FINE),
    valueAt(LOOP_Y, index / FINE),
    0,
  ];
  const lengths = runningLengths(times(FINE * (LOOP_X.length - 1) + 1, pathAt));
  const zoom = height / lengths.at(-1)!;
  const centreAt = (y: number) => pathAt(indexOf(lengths, y / zoom));
  const narrowed = Math.min(0.7, (24 * zoom) / width);
  const ends = Math.min(1, (40 * zoom) / width);
  const depth = Math.max(0.6, width / 18);
  return (clothX, clothY) => {
    const [x, y] = flat(clothX, clothY);
    const [centre, behind, ahead] = [centreAt(y), centreAt(y - 4 * zoom), centreAt(y + 4 * zoom)];
    const [runX, runY] = [ahead[0] - behind[0], ahead[1] - behind[1]];
    const share = y / height;
    const neck = ease(share, 0.22, 0.48) * ease(share, 0.8, 0.56);
    const across = (x * mix(ends, narrowed, neck)) / Math.hypot(runX, runY);
    const folds = mix(0.45, 1.5, neck) * (1 + Math.sin((10 * x) / width + 9 * share));
    const over = (2.4 + 1.2 / depth) * ease(share, 0.62, 0.75) * ease(share, 1.04, 0.9);
    return [
      centre[0] * zoom + runY * across,
      centre[1] * zoom - runX * across,
      depth * (folds + over),
    ];
  };
}
