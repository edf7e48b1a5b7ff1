import {
  between,
  curve,
  drawn,
  line,
  loop,
  oval,
  type Point,
  polygon,
  type StitchSymbol,
} from './pen';
import type {Cable, StitchForm} from './stitch';
import {makesOf, STITCHES, usesOf} from './table';

const [TOP, BOTTOM] = [0.2, 0.8];

/** The front band is whole; the back band shows on either side of it, filled if it is purled. */
function cableSymbol({front, back, lean, purl}: Cable): StitchSymbol {
  const cells = front + back;
  const point = (x: number, y: number): Point => {
    const inset = 0.1 + (x * (cells - 0.2)) / cells;
    return [lean === 'right' ? inset : cells - inset, y];
  };
  const [over, under] = [front * 0.7, back * 0.7];
  const [low, high] = [0.86, 0.14];
  const band = polygon(
    point(0, low),
    point(over, low),
    point(cells, high),
    point(cells - over, high),
  );
  const closing = 2 * cells - over - under;
  const backEnd = (edge: number, way: number, y: number, far: number) => {
    const meet = (offset: number) =>
      between(
        point(edge + way * offset, y),
        point(edge + way * (offset + cells - under), far),
        (cells - over - offset) / closing,
      );
    return polygon(point(edge, y), point(edge + way * under, y), meet(under), meet(0));
  };
  const ends = backEnd(0, 1, high, low) + backEnd(cells, -1, low, high);
  return {cells, stroke: band + ends, fill: purl ? ends : ''};
}

export function knitSymbol(form: StitchForm): StitchSymbol {
  const {stitch} = form;
  const flipped = (STITCHES[stitch].lean === 'left') !== (form.loop === 'back');
  const at = (x: number, y: number): Point => [flipped ? 1 - x : x, y];
  const dotted = (symbol: StitchSymbol, purled: boolean, place = at(0.24, 0.26)) =>
    purled ? {...symbol, fill: oval(place, 0.085)} : symbol;
  const upright = line([0.5, TOP], [0.5, BOTTOM]);
  const slope = line(at(0.22, BOTTOM), at(0.78, TOP));
  const twist = loop([0.24, 0.84], [1.3, -0.06], [-0.3, -0.06], [0.76, 0.84]);
  switch (stitch) {
    case 'k':
      return drawn(form.loop ? twist : upright);
    case 'p':
      return form.loop
        ? dotted(drawn(twist), true, [0.5, 0.86])
        : {...drawn(), fill: oval([0.5, 0.5], 0.15)};
    case 'slip':
      return drawn(
        line([0.26, TOP], [0.5, BOTTOM], [0.74, TOP]),
        form.yarn === 'front' ? line([0.18, 0.5], [0.82, 0.5]) : '',
      );
    case 'yo':
      return drawn(oval([0.5, 0.5], 0.27));
    case 'k2tog':
    case 'ssk':
    case 'skp':
    case 'sk2p':
    case 'p2tog':
    case 'ssp': {
      const feet = usesOf(form) > 2 ? [0.5, 0.78] : [0.78];
      const passedOver =
        stitch === 'skp' || stitch === 'sk2p' ? line(at(0.56, TOP), at(0.78, TOP)) : '';
      return dotted(
        drawn(slope, passedOver, ...feet.map(x => line([0.5, 0.5], at(x, BOTTOM)))),
        stitch === 'p2tog' || stitch === 'ssp',
      );
    }
    case 'cdd':
    case 'cddp':
      return dotted(
        drawn(upright, line([0.2, BOTTOM], [0.5, TOP], [0.8, BOTTOM])),
        stitch === 'cddp',
      );
    case 'm1':
    case 'm1p':
      return dotted(
        drawn(line([0.24, BOTTOM], [0.24, TOP], [0.5, 0.54], [0.76, TOP], [0.76, BOTTOM])),
        stitch === 'm1p',
        [0.5, 0.76],
      );
    case 'm1l':
    case 'm1r':
    case 'm1lp':
    case 'm1rp':
      return dotted(
        drawn(slope, line([0.5, 0.5], at(0.36, TOP))),
        stitch.endsWith('p'),
        at(0.72, 0.72),
      );
    case 'lli':
    case 'rli':
      return drawn(
        line(at(0.36, TOP), at(0.36, BOTTOM)),
        curve(at(0.36, 0.66), at(0.76, 0.66), at(0.76, TOP)),
      );
    case 'kfb':
    case 'pfb':
      return dotted(
        drawn(
          upright,
          line([0.5, 0.56], [0.2, TOP]),
          makesOf(form) > 2 ? line([0.5, 0.56], [0.8, TOP]) : '',
        ),
        stitch === 'pfb',
        [0.74, 0.72],
      );
    case 'mb':
      return {...drawn(oval([0.5, 0.5], 0.31)), fill: oval([0.5, 0.5], 0.19)};
    case 'cable':
      return cableSymbol(form.cable ?? {front: 2, back: 2, lean: 'left', purl: false});
    case 'cast-on':
      return drawn(loop([0.24, 0.28], [0.24, 0.92], [0.76, 0.92], [0.76, 0.28]));
    case 'bind-off':
      return drawn(curve([0.16, 0.66], [0.5, 0.1], [0.84, 0.66]));
    case 'pick-up':
      return drawn(
        upright,
        line([0.32, 0.4], [0.5, TOP], [0.68, 0.4]),
        line([0.26, BOTTOM], [0.74, BOTTOM]),
      );
    case 'drop':
      return drawn(upright, line([0.3, 0.58], [0.5, BOTTOM], [0.7, 0.58]));
    case 'hold':
      return drawn(line([0.18, 0.38], [0.18, 0.62], [0.82, 0.62], [0.82, 0.38]));
    default:
      return drawn(
        loop([0.76, 0.74], [0.06, 0.8], [0.06, 0.28], [0.76, 0.32]),
        line([0.6, 0.17], [0.78, 0.32], [0.6, 0.47]),
      );
  }
}
