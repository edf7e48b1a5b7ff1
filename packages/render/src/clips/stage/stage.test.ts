import {describe, expect, it} from 'vitest';
import {lerp} from '../../maths';
import {COLOURS, Stage, Tool, through} from '.';

function strandBetween(stage, from, to) {
  const strand = stage.addStrand(from, COLOURS.row);
  strand.lay([to]);
  return strand;
}

const heights = ({beads, whole}) => beads.list(whole).map(bead => beads.at(bead)[1]);

describe('the stage', () => {
  it('never lets one strand pass through another, however fast it is dragged', () => {
    const stage = new Stage();
    const upper = strandBetween(stage, [-10, 0, 0], [10, 0, 0]);
    const lower = strandBetween(stage, [0, -4, -10], [0, -4, 10]);
    stage.finishLaying();
    const {faults} = stage.film(() =>
      stage.play(0.1, time => {
        lower.start.place = () => lerp([0, -4, -10], [0, 30, -10], time);
        lower.end.place = () => lerp([0, -4, 10], [0, 30, 10], time);
      }),
    );
    expect(faults).toEqual([]);
    expect(Math.max(...heights(upper))).toBeGreaterThan(5);
    expect(Math.min(...heights(lower))).toBeLessThan(Math.max(...heights(upper)));
  });

  it('reports yarn that is crushed between two tools', () => {
    const stage = new Stage();
    strandBetween(stage, [-10, 0, 0], [10, 0, 0]);
    const bar = height =>
      new Tool(
        [
          [
            [0, 0, 4],
            [40, 0, 4],
          ],
        ],
        through([0, height, 0], 20, 90, 0),
      );
    const press = bar(7);
    stage.props.add(press).add(bar(-6));
    stage.finishLaying();
    const {faults} = stage.film(() => stage.play(1, press.moveTo(bar(-3).pose)));
    expect(faults.join()).toMatch(/yarn entered a tool/);
  });

  it('lets a slack tail droop and keep its length', () => {
    const stage = new Stage();
    const tail = strandBetween(stage, [-20, 0, 0], [0, 0, 0]);
    stage.finishLaying();
    const length = tail.lengthOf(tail.whole);
    tail.setSlack(tail.whole, true);
    tail.start.firmness = 0;
    stage.play(5);
    expect(heights(tail)[0]).toBeLessThan(-4);
    expect(tail.lengthOf(tail.whole)).toBeCloseTo(length, 0);
  });
});
