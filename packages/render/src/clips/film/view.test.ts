import {describe, expect, it} from 'vitest';
import {COLOURS, GROUND, Stage, Tool, through} from '../stage';
import {camerasOn} from '../technique';
import {View} from './view';

const [WIDTH, HEIGHT] = [320, 240];
const cameras = camerasOn([0, 0, 0], 40, {
  front: {azimuth: 0, elevation: 0},
  side: {azimuth: 180, elevation: 0},
});

/** A level strand in front of an upright one, and a needle that moves in one corner. */
function crossing() {
  const stage = new Stage();
  stage.addStrand([-15, 0, 2], COLOURS.working).lay([[15, 0, 2]]);
  stage.addStrand([0, -12, -2], COLOURS.row).lay([[0, 12, -2]]);
  const needle = new Tool(
    [
      [
        [0, 0, 0.5],
        [9, 0, 2],
      ],
    ],
    through([6, 10, 6], 0, 0, 0),
  );
  stage.props.add(needle);
  stage.finishLaying();
  return stage.film(() => stage.play(0.5, needle.moveTo(through([-3, 7, 6], 0, 20, 10)))).frames;
}

function viewAfter(frames, angle = 'front') {
  const view = new View({cameras}, angle, WIDTH, HEIGHT);
  for (const frame of frames) view.draw(frame);
  return view;
}

const pixel = (view, x, y) => [...view.rgb().slice(3 * (y * WIDTH + x), 3 * (y * WIDTH + x + 1))];

describe('a view', () => {
  const frames = crossing();

  it('shows whichever strand is nearer, on the ground', () => {
    const redness = angle => {
      const [red, green] = pixel(viewAfter([frames[0]], angle), WIDTH / 2, HEIGHT / 2);
      return red - green;
    };
    expect(redness('front')).toBeGreaterThan(80);
    expect(redness('side')).toBeLessThan(-80);
    expect(pixel(viewAfter([frames[0]]), 5, 5)).toEqual(GROUND);
  });

  it('gives the same picture whether or not it has drawn the frames before', () => {
    const afresh = viewAfter(frames.slice(-1)).planes;
    const differing = viewAfter(frames).planes.filter(
      (byte, at) => Math.abs(byte - afresh[at]) > 8,
    );
    expect(differing).toHaveLength(0);
  });
});
