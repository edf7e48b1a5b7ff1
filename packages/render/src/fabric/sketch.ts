import {STITCHES, type Craft, type Work} from '@loopling/craft';
import type {Cloth} from './cloth';
import {ROW_HEIGHT} from './knit/loop';
import {passesOf, slotsEntered, sum, type Action} from './passes';
import {Pen} from './pen';

const FULL_TURN = 2 * Math.PI;
const LINE_RADIUS = 0.55;
const POINTS_A_ROUND = 48;
/** A hollow piece is seen from this far above its side, in radians. */
const TILT = 0.45;

/** Below 1, so that the flat ends of a hollow piece bulge, as they do once it is filled. */
const SLACK = 0.9;

/** Where a chain lies between two stitches that share a place, as in a granny square's corners. */
function cornersOf(actions: readonly Action[]) {
  const corners = new Set<number>();
  let [chained, last] = [false, -1];
  for (const action of actions) {
    const [slot] = slotsEntered([action]);
    if (chained && slot === last) corners.add(slot);
    chained = action.stitch === 'ch';
    last = action.stitch === 'sl-st' ? -1 : (slot ?? last);
  }
  return corners.size;
}

/** How far out a round's edge is at an angle, as a share of its radius. */
function reach(corners: number, angle: number) {
  if (corners < 3 || corners > 6) return 1;
  // The corner that a round begins in is not always seen as one.
  const side = FULL_TURN / (corners + (corners % 2));
  return Math.cos(side / 2) / Math.cos(((angle + side / 2) % side) - side / 2);
}

/**
 * A piece's shape and colours, as a line or two for each row. It costs a fraction of `layOut`, for
 * a picture too small to show its stitches.
 */
export function sketch(work: readonly Work[], craft: Craft): Cloth {
  const spacing = craft === 'knit' ? ROW_HEIGHT : 1;
  let [top, radius, unstuffed] = [0, 0, 0];
  const lines = passesOf(work, craft).flatMap(pass => {
    const width = sum(pass.actions, ({makes}) => makes);
    const tallest = pass.actions.reduce(
      (most, {stitch}) => Math.max(most, STITCHES[stitch].height),
      0,
    );
    const height = !pass.row ? 0 : craft === 'knit' ? ROW_HEIGHT : tallest;
    const growth = width / FULL_TURN - radius;
    const spread = pass.row ? Math.max(-height, Math.min(height, growth)) : growth;
    const rise = pass.isRound ? Math.sqrt(height ** 2 - (SLACK * spread) ** 2) : height;
    unstuffed += Math.sqrt(height ** 2 - spread ** 2);
    const corners = cornersOf(pass.actions);
    const count = Math.ceil(height);
    [top, radius] = [top + rise, radius + spread];
    return Array.from({length: count}, (_, at) => ({
      ...pass,
      width,
      corners,
      top: top - (rise * at) / count,
      radius: radius - (spread * at) / count,
    }));
  });

  const tilt = unstuffed < 0.6 * radius || (lines.at(-1)?.corners ?? 0) > 2 ? Math.PI / 2 : TILT;
  const [sin, cos] = [Math.sin(tilt), Math.cos(tilt)];
  const pen = new Pen('flat');
  for (const {actions, heading, isRound, width, corners, ...line} of lines) {
    function penTo(made: number) {
      if (!isRound) return pen.to(heading * (made - width / 2), line.top, line.top);
      const angle = (FULL_TURN * made) / (width || 1);
      const out = line.radius * reach(corners, angle);
      const away = out * Math.cos(angle);
      pen.to(out * Math.sin(angle), line.top * cos + away * sin, line.top * sin - away * cos);
    }
    let [made, drawn] = [0, 0];
    actions.forEach(({colour, makes}, at) => {
      if (colour !== actions[at - 1]?.colour) {
        pen.begin(colour, LINE_RADIUS * spacing);
        penTo(made);
      }
      made += makes;
      const bends = isRound && made - drawn >= width / POINTS_A_ROUND;
      if (bends || colour !== actions[at + 1]?.colour) penTo((drawn = made));
    });
  }
  return {paths: pen.paths, rows: [], bounds: pen.bounds()};
}
