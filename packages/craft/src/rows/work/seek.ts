import type {Place, Slot} from '../reading';
import type {Extent, Noun} from '../tree';
import type {Bench} from './bench';
import {isWorked} from './plan';

/** A place in the row below: where it starts and how many slots it spans. */
export interface Spot {
  kind: Place['kind'];
  at: number;
  width: number;
}

const stitchAt = (at: number): Spot => ({kind: 'stitch', at, width: 1});

export function spaceAt(below: Slot[], at: number): Spot {
  let width = 1;
  while (below[at + width]?.space) width++;
  return {kind: 'space', at, width};
}

function spacesOf(below: Slot[]): Spot[] {
  return below.flatMap((slot, at) =>
    slot.space && !below[at - 1]?.space ? spaceAt(below, at) : [],
  );
}

const isInGroup = (below: Slot[], {at, width}: Spot) =>
  below[at]!.joined && below[at + width]?.joined;

/** Runs of slots that were worked into one place. */
function groupsOf(below: Slot[]): Spot[] {
  const groups: Spot[] = [];
  for (let at = 0, width = 1; at < below.length; at += width, width = 1) {
    if (below[at]!.space) continue;
    while (below[at + width]?.joined) width++;
    if (width > 1) groups.push({kind: 'stitch', at, width});
  }
  return groups;
}

function memberOf(below: Slot[], {at, width}: Spot, member: Noun['member']): Spot {
  if (typeof member === 'number') return stitchAt(at + member - 1);
  if (member === 'last') return stitchAt(at + width - 1);
  const inner = below.slice(at, at + width).findIndex(slot => slot.space);
  if (inner >= 0) return spaceAt(below, at + inner);
  return width % 2
    ? stitchAt(at + (width >> 1))
    : {kind: 'between', at: at + width / 2 - 1, width: 1};
}

/** The widest spaces, or those inside a group; failing spaces, the middle of each fan. */
function cornersOf(below: Slot[]): Spot[] {
  const spaces = spacesOf(below);
  if (spaces.length === 0)
    return groupsOf(below)
      .filter(({width}) => width > 2)
      .map(group => memberOf(below, group, 'centre'));
  const inner = spaces.filter(space => isInGroup(below, space));
  const closing = spaces.filter(({at, width}) => at === 0 || at + width === below.length);
  if (inner.length > 2)
    return inner.length % 2
      ? spaces.filter(space => inner.includes(space) || closing.includes(space))
      : inner;
  const widest = spaces.reduce((most, {width}) => Math.max(most, width), 0);
  return spaces.filter(({width}) => width === widest);
}

/** The gaps beside groups, which granny stripes are worked into. */
function gapsOf(below: Slot[], round: boolean): Spot[] {
  return below.flatMap((slot, at) => {
    const next = below[at + 1];
    const parts = next
      ? !next.joined && (slot.joined || below[at + 2]?.joined)
      : round && slot.joined;
    return parts ? {kind: 'between', at, width: 1} : [];
  });
}

const sized = (spots: Spot[], size?: number) =>
  spots.some(({width}) => width === size) ? spots.filter(({width}) => width === size) : spots;

function survey({below, turned}: Bench, noun: Noun, whole: boolean): Spot[] {
  if (noun.kind === 'corner') return cornersOf(below);
  if (noun.kind === 'marked') return [];
  if (noun.kind === 'group') {
    const groups = sized(groupsOf(below), noun.size);
    const widest = groups.reduce((most, {width}) => Math.max(most, width), 0);
    // The half shells at the edges of a row are not "the next shell".
    const full = groups.filter(
      ({at, width}) => width === widest || (at > 0 && at + width < below.length),
    );
    return whole ? groups : full.map(group => memberOf(below, group, noun.member));
  }
  const spaces = spacesOf(below);
  if (noun.kind === 'space')
    return spaces.length || noun.size ? sized(spaces, noun.size) : gapsOf(below, !turned);
  const outer = spaces.filter(space => !isInGroup(below, space));
  // The gap beside a lone edge stitch is not one between groups.
  const inner = ({at}: Spot) => !turned || (at > 0 && at < below.length - 2);
  return outer.length ? outer : gapsOf(below, !turned).filter(inner);
}

const surveys = new WeakMap<Slot[], Map<string, Spot[]>>();

/** Every place of a kind that only the layout of the row below can tell. */
export function landmarks(bench: Bench, noun: Noun, whole = false): Spot[] {
  if (!surveys.has(bench.below)) surveys.set(bench.below, new Map());
  const known = surveys.get(bench.below)!;
  const key = `${noun.kind}${noun.size}${noun.member}${whole}`;
  if (!known.has(key)) known.set(key, survey(bench, noun, whole));
  return known.get(key)!;
}

function firstFrom(spots: Spot[], from: number): Spot | undefined {
  let [low, high] = [0, spots.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spots[middle]!.at < from) low = middle + 1;
    else high = middle;
  }
  return spots[low];
}

export const isLandmark = ({kind}: Noun) =>
  kind !== 'stitch' && kind !== 'chain' && kind !== 'either';

const isNamed = (slot: Slot, {stitch = slot.stitch ?? undefined, post}: Noun) =>
  slot.stitch === stitch && (slot.post || !post);

function indexFrom(bench: Bench, from: number, test: (slot: Slot) => boolean): number {
  let at = from;
  while (at < bench.end && !test(bench.below[at]!)) at++;
  bench.job.stepsLeft -= (at - from) >> 3;
  return at;
}

/** The position of the next single stitch or chain. `byName` lets "next sc" pass over others. */
export function nextStitch(bench: Bench, noun: Noun, byName: boolean): number {
  const {below, cursor} = bench;
  const here = below[cursor];
  if (!here || bench.bare || noun.kind === 'either') return cursor;
  if (noun.kind === 'chain') {
    const chain = indexFrom(bench, cursor, slot => slot.stitch === 'ch');
    return chain < bench.end ? chain : cursor;
  }
  const passesChains =
    here.space &&
    (noun.stitch === undefined
      ? !bench.whether('chainsAsStitches', bench.chainsAreStitches)
      : !(bench.chainsAreStitches && bench.whether('chainsAsStitches')));
  const at = passesChains ? indexFrom(bench, cursor, slot => !slot.space) : cursor;
  if (!byName || !(noun.stitch ?? noun.post)) return at;
  const named = indexFrom(bench, at, slot => isNamed(slot, noun));
  if (named === at || named >= bench.end) return at;
  const passesMotif =
    below.slice(at, named + 1).some(slot => slot.space) ||
    below.slice(at, named).some(slot => slot.joined);
  if (!bench.whether('namedStitch', passesMotif)) return at;
  bench.sought = true;
  return named;
}

/** The next landmark; past the end of the row if none is left. The row is lost if it has none. */
export function nextLandmark(bench: Bench, noun: Noun, whole = false): Spot {
  const all = landmarks(bench, noun, whole);
  if (all.length === 0) bench.lost = true;
  bench.sought = true;
  return firstFrom(all, bench.cursor) ?? stitchAt(Math.max(bench.cursor, bench.end));
}

/** Where the last `count` places of a kind begin. */
export function startOfLast(bench: Bench, noun: Noun, count: number): number | null {
  if (isLandmark(noun)) return landmarks(bench, noun, true).at(-count)?.at ?? null;
  if (
    bench.bare ||
    noun.kind !== 'stitch' ||
    (bench.chainsAreStitches && !noun.stitch) ||
    count > bench.end
  )
    return bench.end - count;
  let at = bench.end;
  for (let left = count; left > 0; at--) if (!bench.below[at - 1]?.space) left--;
  return at;
}

/** The position at which a run stops, or null if only the maker can see it. */
export function limitOf(bench: Bench, extent: Extent, reserve: () => number): number | null {
  const {fabric} = bench.job;
  switch (extent.to) {
    case 'end':
      return startOfLast(bench, {kind: 'stitch'}, reserve());
    case 'last':
      return startOfLast(bench, extent.noun, extent.short);
    case 'marker': {
      const ahead = bench.markersAhead
        .slice(bench.markersPassed)
        .find(at => at - extent.short >= bench.cursor);
      bench.loose = true;
      // A crocheter's only marker is at the end of the round.
      if (
        !bench.job.knit &&
        extent.short === 0 &&
        bench.plan.nodes.filter(isWorked).at(-1)?.extent === extent
      )
        return bench.end;
      if (bench.vague || fabric.markers.length === 0) return null;
      return ahead === undefined && bench.turned ? null : (ahead ?? bench.end) - extent.short;
    }
    case 'place': {
      const {stitch, post} = extent.noun;
      if (stitch ?? post) {
        const at = indexFrom(bench, bench.cursor, slot => isNamed(slot, extent.noun));
        return bench.bare ? null : at - extent.short;
      }
      const spot = isLandmark(extent.noun)
        ? firstFrom(landmarks(bench, extent.noun, !extent.noun.member), bench.cursor)
        : undefined;
      const none =
        isLandmark(extent.noun) && landmarks(bench, extent.noun).length > 0 ? bench.end : null;
      return spot ? spot.at - extent.short + (spot.kind === 'between' ? 1 : 0) : none;
    }
    default:
      return null;
  }
}
