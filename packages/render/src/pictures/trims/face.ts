import {type Vector, add, clamp, dot, subtract, times} from '../../maths';
import {Material} from '../../raster';
import type {Body} from '../assembly/body';
import {type Hug, hug} from '../assembly/hug';
import {type Host, reflect} from '../assembly/sites';
import {type Palette, linear} from '../palette';
import type {Face} from '../schema';
import {type Strand, TURN, strand} from '../strands';
import {type Sketch, embroider, knot} from './embroidery';

const EYE = linear('#0d0b0c');
const THREAD = '#33221f';
const BLUSH = linear('#f29a9c');

/** Like `hug`, but over whatever is sewn to the body, such as a muzzle or an eye patch. */
function overAll(onBody: Hug, normal: Vector, sewnOn: readonly Host[], reach: number): Hug {
  const middle = onBody(0, 0, 0);
  const near = sewnOn
    .flatMap(({body, mirrors}) =>
      body.surface.samples.flatMap(({point}) => [
        point,
        ...mirrors.map(mirror => reflect(point, mirror)),
      ]),
    )
    .filter(point => Math.hypot(...subtract(point, middle)) < reach + 4);
  return (x, y, out) => {
    const base = onBody(x, y, 0);
    let height = 0;
    for (const point of near) {
      const offset = subtract(point, base);
      const above = dot(offset, normal);
      if (above > height && dot(offset, offset) - above * above < 0.12) height = above;
    }
    return height ? add(base, normal, height + out) : onBody(x, y, out);
  };
}

const arc = (x: number, y: number, width: number, depth: number): Sketch =>
  times(7, step => [
    x + width * Math.sin((step - 3) * 0.42),
    y + depth * (0.3 - 0.8 * Math.cos((step - 3) * 0.42)),
  ]);

/** Eyes, mouth and the rest, in proportion to the part that they are on. */
export function drawFace(face: Face, body: Body, sewnOn: readonly Host[], palette: Palette) {
  const {eyes = 'safety', mouth = 'smile', nose} = face;
  const place = body.find(face.at ?? {x: 50, y: 52});
  const [width, height] = body.surface.box.size;
  const breadth = Math.min(width, 1.5 * height);
  const size = (face.scale ?? 1) * clamp((breadth / 13.5) ** 0.75, 0.4, 3);
  const apart = face.apart ?? 0.44 * breadth;
  const drop = face.drop ?? 0.75 * size;
  const reach = apart / 2 + Math.abs(drop) + 3 * size;
  const at = overAll(hug(body, place, reach), place.normal, sewnOn, reach);
  const thread = palette.of(face.thread ?? THREAD);
  const fine = clamp(0.13 * size, 0.07, 0.3);
  const sew = (sketch: Sketch, radius = fine, colour = thread) =>
    embroider(at, sketch, radius, colour);
  const strands: Strand[] = [];

  for (const side of apart ? [-1, 1] : [0]) {
    const x = (side * apart) / 2;
    if (eyes === 'safety')
      strands.push(strand([at(x, 0, 0.48 - 0.08 * size)], 0.78 * size, EYE, Material.polished));
    if (eyes === 'knots') strands.push(knot(at(x, 0, 0.45), place.normal, 0.55 * size, thread));
    if (eyes === 'sleepy' || eyes === 'happy') {
      strands.push(sew(arc(x, 0, 0.95 * size, eyes === 'sleepy' ? size : -size)));
    }
    for (const line of face.blush ? [-1, 0, 1] : []) {
      const [middle, y, half] = [
        x + side * 0.75 * size,
        (0.26 * line - 1.35) * size,
        (line ? 0.42 : 0.6) * size,
      ];
      strands.push(
        sew(
          [
            [middle - half, y],
            [middle + half, y],
          ],
          0.17 * size,
          BLUSH,
        ),
      );
    }
    for (const line of face.whiskers ? [-1, 0, 1] : []) {
      const y = -drop - 0.6 * size;
      strands.push(
        sew(
          [
            [x + side * 0.5 * size, y + 0.35 * line * size],
            [x + side * 2.9 * size, y + line * size],
          ],
          0.6 * fine,
        ),
      );
    }
  }

  const lip = nose ? drop + 1.3 * size : drop + 0.5 * size;
  if (mouth === 'open') {
    strands.push(
      sew(
        times(10, step => [
          0.42 * size * Math.sin((TURN * step) / 9),
          0.5 * size * Math.cos((TURN * step) / 9) - lip,
        ]),
      ),
    );
  }
  if (mouth === 'smile' && !nose) strands.push(sew(arc(0, -drop, size, size)));
  for (const side of mouth === 'smile' && nose ? [-size, size] : []) {
    strands.push(
      sew(
        [
          [0, -drop],
          [0, -drop - 0.7 * size],
          [0.45 * side, -drop - 1.15 * size],
          [side, -drop - 0.95 * size],
        ],
        0.8 * fine,
      ),
    );
  }
  for (const line of nose ? [0, 1, 2, 3] : []) {
    const satin = [-1, -0.6, 0.6, 1].map(along =>
      at(
        along * (0.72 - 0.19 * line) * size,
        (0.3 - 0.2 * line) * size - drop,
        Math.abs(along) < 1 ? 0.72 : 0.42,
      ),
    );
    strands.push(strand(satin, 0.16 * size, palette.of(nose)));
  }
  return strands;
}
