import {expect, it} from 'vitest';
import {distance} from '../../maths';
import {COLOURS, Stage} from '.';

function guided() {
  const stage = new Stage();
  const yarn = stage.addStrand([-20, 0, 0], COLOURS.working);
  const guide = yarn.guide(yarn.lay([[20, 0, 0]]));
  return {stage, yarn, guide, middle: guide.mark([0, 0, 0])};
}

// prettier-ignore
const PEAK = [[-20, 0, 0], [0, 20, 0], [20, 0, 0]];

it('takes yarn to a new line', () => {
  const {stage, guide, middle} = guided();
  stage.play(1, guide.moveTo(PEAK));
  expect(distance(stage.beads.at(middle), [0, 20, 0])).toBeLessThan(1.5);
});

it('lets yarn slide back, more slowly than if it were let go', () => {
  const [dragged, free] = [0.5, 0].map(drag => {
    const {stage, guide, middle} = guided();
    stage.play(1, guide.moveTo(PEAK));
    guide.letSlide(drag);
    stage.play(0.8);
    return stage.beads.at(middle)[1];
  });
  expect(dragged).toBeLessThan(17);
  expect(free).toBeLessThan(dragged - 3);
});

it('does not take yarn through other yarn', () => {
  const {stage, guide, middle} = guided();
  const bar = stage.addStrand([0, 6, -10], COLOURS.row);
  const held = bar.lay([[0, 6, 10]]);
  stage.finishLaying();
  expect(stage.film(() => stage.play(1, guide.moveTo(PEAK))).faults).toEqual([]);
  const highest = Math.max(...stage.beads.list(held).map(bead => stage.beads.at(bead)[1]));
  expect(stage.beads.at(middle)[1]).toBeGreaterThan(15);
  expect(highest).toBeGreaterThan(10);
});
