import {type Vector, ease, lerp, mix, resample, runningLengths} from '../../maths';
import type {Bead, Beads, Stretch} from '../solver/beads';
import type {Track} from './tracks';

const MORPH_POINTS = 90;

const evenly = (line: Vector[]) => [line[0]!, ...resample(line, MORPH_POINTS), line.at(-1)!];

/** Holds a stretch along a line, as a table or fingers would. Other yarn still gets in its way. */
export class Guide implements Stretch {
  line: () => Vector[];
  firmness = 1;
  private readonly marks = new Map<Bead, number>();
  private posed?: {line: Vector[]; firmness: number};

  constructor(
    private readonly beads: Beads,
    readonly from: Bead,
    readonly to: Bead,
  ) {
    const lying = this.lying();
    this.line = () => lying;
    beads.kept[from] = beads.kept[to] = 1;
    this.marks.set(from, 0).set(to, 1);
  }

  /** The bead nearest to a point, which from now on keeps its share of the line. */
  mark(near: Vector) {
    const bead = this.beads.nearest(this, near);
    this.beads.kept[bead] = 1;
    this.marks.set(bead, this.shares().get(bead)!);
    return bead;
  }

  /** Where the yarn really is. */
  lying() {
    return this.beads.list(this).map(bead => this.beads.at(bead));
  }

  /** Takes the yarn through a family of lines, for shares from 0 to 1. */
  follow(lineAt: (share: number) => Vector[]): Track {
    return time => {
      const line = lineAt(ease(time));
      this.line = () => line;
    };
  }

  moveTo(line: Vector[]) {
    const [from, to] = [evenly(this.line()), evenly(line)];
    return this.follow(share => from.map((point, index) => lerp(point, to[index]!, share)));
  }

  /** From now on it only slows the yarn, which its own tension draws up. */
  letSlide(drag: number) {
    this.line = () => this.lying();
    this.firmness = drag;
  }

  pose() {
    const {beads, firmness, posed} = this;
    const line = this.line();
    if (posed?.firmness === firmness && (!firmness || posed.line === line)) return;
    this.posed = {line, firmness};
    const lengths = runningLengths(line);
    let end = 1;
    for (const [bead, shareOfLine] of this.shares()) {
      const at = shareOfLine * lengths.at(-1)!;
      while (end < line.length - 1 && lengths[end]! < at) end++;
      const share = (at - lengths[end - 1]!) / (lengths[end]! - lengths[end - 1]! || 1);
      beads.hold(bead, ...lerp(line[end - 1]!, line[end]!, share), firmness);
    }
  }

  /** How far along the line each bead belongs. Between marks, beads keep their own spacing. */
  private shares() {
    const order = this.beads.list(this);
    const lengths = runningLengths(this.lying());
    const marks = order.flatMap((bead, index) => {
      const share = this.marks.get(bead);
      return share === undefined ? [] : {share, at: lengths[index]!};
    });
    let next = 1;
    return new Map(
      order.map((bead, index) => {
        if (lengths[index]! > marks[next]!.at) next++;
        const [from, to] = [marks[next - 1]!, marks[next]!];
        return [bead, mix(from.share, to.share, (lengths[index]! - from.at) / (to.at - from.at))];
      }),
    );
  }
}
