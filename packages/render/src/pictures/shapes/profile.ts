import type {ClothRow} from '../../fabric/cloth';
import {clamp, ease, mix} from '../../maths';
import {rowsDoneAt} from '../pieces';
import type {PlannedPart} from '../plan';
import {listOf} from '../schema';
import {TURN} from '../strands';
import {valueAt} from './lookUp';
import {PRESETS} from './presets';

/** A round piece seen from the side. Each list has its start, then the top of every round. */
export interface Profile {
  /** Along the fabric. */
  distances: number[];
  radii: number[];
  heights: number[];
  /** The radius lost to gathering, which shows as pleats. */
  gathered: number[];
}

export interface Build {
  /** The rounds done before each sharp edge. */
  creases: number[];
  /** The straight length of an oval's sides. */
  oval: number;
  closedStart: boolean;
  closedEnd: boolean;
}

const SHUT = 0.12;

function soften(list: number[], passes: number, pinned: readonly number[]) {
  let soft = list;
  for (let pass = 0; pass < passes; pass++) {
    const strength = 0.5 * Math.min(1, passes - pass);
    soft = soft.map((value, at, old) =>
      at && at < old.length - 1 && !pinned.includes(at)
        ? mix(value, (old[at - 1]! + old[at + 1]!) / 2, strength)
        : value,
    );
  }
  return soft;
}

/** Draws the fabric in to `waist` at one distance, from where it swells out like a ball. */
function drawIn(radii: number[], distances: readonly number[], at: number, waist: number) {
  const length = distances.at(-1)!;
  return radii.map((radius, index) => {
    const room = Math.max(0.01, Math.min(radius - waist, length / 2.4));
    const angle = Math.abs(distances[index]! - at) / room;
    return Math.min(
      radius,
      waist + (angle < TURN / 4 ? room * Math.sin(angle) : room * (1 + 0.3 * (angle - TURN / 4))),
    );
  });
}

/** Narrows a yoke to the body that it suddenly drops to: the rest of it is the tops of the sleeves. */
function lessSleeves(radii: readonly number[]) {
  const widest = Math.max(...radii);
  const divided = radii.lastIndexOf(widest) + 1;
  const [neck = 0, body = widest] = [radii[0], radii[divided + 1]];
  const isYoke =
    widest > 11 && body < 0.82 * widest && neck < body && divided < 0.62 * radii.length;
  return radii.map((radius, at) =>
    isYoke && at < divided
      ? mix(neck, 1.04 * body, clamp((radius - neck) / (widest - neck)) ** 0.6)
      : radius,
  );
}

/** Fabric that gains or loses stitches faster than it can spread or close falls into frills. */
function withoutFrills(asked: readonly number[], distances: readonly number[]) {
  const radii = [...asked];
  for (let at = 2; at < radii.length; at++) {
    const [below, height] = [radii[at - 1]!, distances[at]! - distances[at - 1]!];
    const isDisc = !asked[0] && below > 0.7 * distances[at - 1]!;
    if (radii[at]! > below + 1.7 * height) radii[at] = below + (isDisc ? 1 : 0.6) * height;
  }
  for (let at = radii.length - 2; at > 0; at--) {
    radii[at] = Math.min(radii[at]!, radii[at + 1]! + 2.1 * (distances[at + 1]! - distances[at]!));
  }
  return radii;
}

/** A round's count gives its radius, and the slant from the last its height. Stuffing rounds both. */
export function profileOf(rows: readonly ClothRow[], part: PlannedPart, build: Build): Profile {
  const {stuffing = 1, gather, shape} = part;
  const {creases, oval, closedStart, closedEnd} = build;
  const distances = [0, ...rows.map(row => row.top)];
  // A hat relaxes off the head, and a poncho's rounds run aslant.
  const relaxed = shape === 'beanie' ? 0.88 : shape === 'poncho' ? 0.8 : 1;
  // Elsewhere ribbing is held open by what is in it or joined to it.
  const held = shape === 'beanie' ? 0 : 0.84;
  const full = rows.map(({width, count}) =>
    Math.max(0.3, (relaxed * clamp(held * count, width, 1.4 * width) - 2 * oval) / TURN),
  );
  const girths = shape === 'pressed' ? lessSleeves(lessSleeves(full).reverse()).reverse() : full;
  const pitch = distances.at(-1)! / rows.length;
  const passes = (clamp(Math.max(...girths) * 0.63, 1, 9) * Math.max(stuffing, 0.35)) / pitch ** 2;
  const asked = [closedStart ? 0 : girths[0]!, ...girths];
  const possible = withoutFrills(asked, distances);
  const natural = soften(possible, passes, creases);

  let radii = natural;
  if (gather && gather !== 'end') radii = drawIn(radii, distances, 0, SHUT);
  if (gather && gather !== 'start') radii = drawIn(radii, distances, distances.at(-1)!, SHUT);
  else if (closedEnd) {
    radii = radii.map((radius, at) =>
      Math.min(radius, 0.3 + 1.05 * (distances.at(-1)! - distances[at]!)),
    );
  }
  for (const round of listOf(part.cinch)) {
    const done = rowsDoneAt(rows, round);
    radii = drawIn(radii, distances, valueAt(distances, done), 0.45 * valueAt(natural, done));
  }

  const growth = rows.map(
    (_, at) => (radii[at + 1]! - radii[at]!) / (distances[at + 1]! - distances[at]! || 1),
  );
  const spreading = growth.findIndex(rate => rate < 0.45);
  const base = spreading < 0 ? rows.length : spreading;
  const flatUntil = shape === 'basket' ? base - 1 : (creases.find(at => at <= base + 1) ?? 0);
  const flatFrom = creases.find(
    at => growth.slice(at + 1).every(rate => rate < -0.45) && growth[at]! < -0.45,
  );
  // A brim beyond the crown is not stuffed, and must not flatten the crown by being wider.
  const crown = growth.findIndex((rate, at) => at >= base && rate < 0.1);
  const brimmed = shape === 'dome' && closedStart && crown > 0;
  const widest = brimmed ? radii[crown]! : Math.max(...radii);
  const stretch = shape === 'stuffed' ? 1.05 : 1;
  // Pressed flat, a crown or toe keeps more of its length than it would when filled.
  const sharpness = PRESETS[shape].tilt ? 1.05 : shape === 'poncho' ? 0.1 : 0.5;
  const rises = growth.map((rate, at) => {
    const height = distances[at + 1]! - distances[at]!;
    if (at < flatUntil || at >= (flatFrom ?? Infinity)) return 0.04 * height;
    const steep = Math.abs(rate);
    const slant = Math.sqrt(Math.max(0.002, 1 - rate * rate));
    if (brimmed && at > crown)
      return height * Math.max(slant * (1 - 0.3 * ease(steep, 0.2, 0.6)), 0.3);
    const blunting = shape === 'stuffed' ? 0.55 * stuffing * ease(steep, 0.5, 0.7) : 0;
    const fullness = Math.min(1, (radii[at]! + radii[at + 1]!) / (2 * widest));
    return height * Math.max(slant * (1 - blunting), stuffing * stretch * fullness ** sharpness);
  });
  const heights = [0];
  const edges = creases.flatMap(at => [at - 1, at]);
  for (const rise of soften(rises, stuffing, edges)) heights.push(heights.at(-1)! + rise);
  return {
    distances,
    radii,
    heights,
    gathered: natural.map((radius, at) => radius - radii[at]! + asked[at]! - possible[at]!),
  };
}
