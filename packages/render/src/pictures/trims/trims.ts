import {type Vector, add, clamp, cos, distance, dot, scale, sin, times, unit} from '../../maths';
import {Material} from '../../raster';
import {type Body, vectorOf} from '../assembly/body';
import {hug} from '../assembly/hug';
import type {Site} from '../assembly/sites';
import type {Place, Trim} from '../schema';
import {FRONT, RIGHT, type Strand, circle, planeOf, strand} from '../strands';
import {PILE, embroider, knot} from './embroidery';
import {bow, edgePlaces, hangingLoop, pompom, tassel, tuft} from './yarnwork';

interface Request {
  trim: Trim;
  site: Site;
  body: Body;
  /** In stitches, where the picture gives one. */
  size: number | undefined;
  /** The trim's next colour, or else the one named, or else the main yarn. */
  colour(usual?: string): Vector;
  random(): number;
  lying: boolean;
}

/** `bulk` is the host's size, for trims that are given none; `aim` is set if the picture sets it. */
type Draw = (request: Request & {bulk: number; aim: Vector | undefined}) => Strand[];

const STEEL = '#aeb2b8';

const sideOf = ({at}: Trim) =>
  typeof at === 'string' && at !== 'start' && at !== 'end' ? vectorOf(at) : undefined;

const button: Draw = ({site: {point, normal}, bulk, size = clamp(bulk / 8, 1.4, 4), colour}) => {
  const shell = colour('wood');
  const thickness = size / 10;
  const centre = add(point, normal, PILE + 0.25 + thickness);
  const {right, up} = planeOf(normal);
  const ring = (share: number, lift: number) =>
    strand(
      circle(add(centre, normal, lift), normal, share * (size / 2 - thickness)),
      thickness,
      shell,
      Material.matt,
    );
  const holes = times(4, hole => {
    const at = add(
      add(centre, right, 0.13 * size * cos(45 + 90 * hole)),
      up,
      0.13 * size * sin(45 + 90 * hole),
    );
    return strand(
      [add(at, normal, 0.7 * thickness)],
      0.55 * thickness,
      scale(shell, 0.15),
      Material.matt,
    );
  });
  return [...times(12, step => ring(step / 12 + 0.02, 0)), ring(1, 0.6 * thickness), ...holes];
};

const keyring: Draw = ({
  site: {point, normal},
  aim = normal,
  bulk,
  size = Math.max(4, bulk / 2),
  colour,
}) => {
  const steel = colour(STEEL);
  const link = size / 7;
  const hoop = (along: number, axis: Vector, radius: number, wire: number) =>
    strand(circle(add(point, aim, along), axis, radius), wire, steel, Material.polished);
  return [
    ...times(3, index =>
      hoop(
        link * (0.7 + 1.5 * index),
        index % 2 ? FRONT : unit(add(RIGHT, FRONT, 0.4)),
        link,
        size / 32,
      ),
    ),
    hoop(4.2 * link + size / 2, FRONT, size / 2, size / 20),
  ];
};

const sprinkles: Draw = ({trim, body, size = 1, colour, random}) => {
  const way = sideOf(trim);
  const {samples, box} = body.surface;
  const facing = samples.filter(({normal}) => !way || dot(normal, way) > 0.45);
  const {count = 24} = trim;
  const gap = (0.62 * Math.max(...box.size)) / Math.sqrt(count);
  const taken: Vector[] = [];
  return times(
    facing.length ? 12 * count : 0,
    () => facing[Math.floor(random() * facing.length)]!,
  ).flatMap(({point, normal}) => {
    if (taken.length === count || taken.some(other => distance(other, point) < gap)) return [];
    taken.push(point);
    // Seeds of one colour lie the same way; sprinkles of several fall anyhow.
    const {up} = planeOf(
      normal,
      Array.isArray(trim.colour)
        ? unit([random() - 0.5, random() - 0.5, random() - 0.5])
        : undefined,
    );
    const stitch = [-0.5, -0.3, 0.3, 0.5].map(along =>
      add(add(point, up, along * size), normal, Math.abs(along) < 0.5 ? PILE - 0.04 : 0.3),
    );
    return [strand(stitch, 0.15, colour('white'))];
  });
};

const TRIMS: Record<Trim['trim'], {place: Place; draw: Draw}> = {
  pompom: {
    place: 'top',
    draw: ({site, aim = site.normal, bulk, size = 0.36 * bulk, colour, random}) => {
      const yarn = colour();
      return pompom(add(site.point, aim, 0.36 * size), size / 2, () => yarn, random);
    },
  },
  tassel: {
    place: 'bottom',
    draw: ({
      site,
      lying,
      aim = lying && site.normal[2] < 0.7 ? site.normal : unit(add([0, -1, 0], site.normal, 0.55)),
      bulk,
      size = clamp(0.35 * bulk, 6, 22),
      colour,
      random,
    }) => tassel(site.point, aim, size, colour(), random),
  },
  fringe: {
    place: 'bottom',
    draw: ({trim, body, aim, bulk, size = clamp(0.16 * bulk, 4, 18), colour, random}) =>
      edgePlaces(body, sideOf(trim), 1.7).flatMap(place =>
        tuft(place.point, aim ?? place.aim, size, trim.count ?? 6, colour(), random, 0.75 / size),
      ),
  },
  tuft: {
    place: 'top',
    draw: ({trim, site, aim = site.normal, size = 3, colour, random}) =>
      tuft(site.point, aim, size, trim.count ?? 6, colour(), random),
  },
  bow: {
    place: 'front',
    draw: ({site, body, bulk, size = 0.45 * bulk, colour}) =>
      bow(hug(body, site, 0.7 * size), site.normal, size, colour()),
  },
  loop: {
    place: 'top',
    draw: ({site, aim = site.normal, bulk, size = clamp(0.5 * bulk, 3, 10), colour}) => [
      hangingLoop(site.point, aim, size, colour()),
    ],
  },
  keyring: {place: 'top', draw: keyring},
  button: {place: 'front', draw: button},
  bead: {
    place: 'front',
    draw: ({site, size = 1.3, colour}) => [
      strand(
        [add(site.point, site.normal, 0.2 + size / 6)],
        size / 2,
        colour('#0d0b0c'),
        Material.polished,
      ),
    ],
  },
  knot: {
    place: 'front',
    draw: ({site, size = 1.1, colour}) => [
      knot(add(site.point, site.normal, PILE), site.normal, size / 2, colour('black')),
    ],
  },
  line: {
    place: 'front',
    draw: ({trim: {path = []}, site, body, size = 0.34, colour}) => {
      const reach = Math.max(...path.map(([x, y]) => Math.hypot(x, y)));
      return [
        embroider(hug(body, site, reach, site.turn([0, 1, 0])), path, size / 2, colour('black')),
      ];
    },
  },
  sprinkles: {place: 'front', draw: sprinkles},
  stick: {
    place: 'bottom',
    draw: ({site, aim = site.normal, bulk, size = bulk, colour}) => [
      strand(
        [add(site.point, aim, -0.5), add(site.point, aim, size)],
        0.42,
        colour('wood'),
        Material.matt,
      ),
    ],
  },
};

export const usualPlace = ({trim}: Trim) => TRIMS[trim].place;

export function drawTrim(request: Request) {
  const {trim, site, body} = request;
  const [width, height] = body.surface.box.size;
  const aim = trim.aim ? site.turn(vectorOf(trim.aim)) : undefined;
  return TRIMS[trim.trim].draw({...request, aim, bulk: Math.max(3, Math.sqrt(width * height))});
}
