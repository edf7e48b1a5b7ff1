import {type Vector, add, distance, resample, rotate, subtract, unit} from '../../maths';
import {CLIP_FORMAT} from '../manifest';
import type {Rod} from '../solver/rodContacts';
import {LONGEST_STEP, STEPS_PER_BEAT, Solver} from '../solver/solver';
import {seamBetween} from './checks';
import type {Footage, Frame} from './footage';
import {recordStrand} from './recordStrand';
import {Strand} from './strand';
import type {Prop} from './tool';
import type {Track} from './tracks';

/** A frame takes as many beats as keep everything to this pace, so no timing can break a move. */
const MOVE_PER_BEAT = 0.45;
const FEWEST_BEATS = 2;
const LONGEST_SETTLING = 100;
/** The handle of a tool, further than this from its last joint, may swing as fast as it likes. */
const WORKING_LENGTH = 22;
const WIDEST_SEAM = 0.5;

const spell = (point: Vector) => point.map(Math.round).join(', ');

/** Yarn and tools, moved by a script, solved, checked and recorded. */
export class Stage {
  private readonly solver = new Solver();
  readonly beads = this.solver.beads;
  readonly strands: Strand[] = [];
  readonly props = new Set<Prop>();
  /** The place that the cameras call 0, 0, 0. Moving it slides the work past them. */
  origin: Vector = [0, 0, 0];
  /** How far the maker and cameras have gone round the work to the left, in degrees. */
  turn = 0;
  /** How many times faster than written the moves are played, for those already shown once. */
  tempo = 1;
  private frames?: Frame[];
  private readonly faults: string[] = [];
  private readonly labels = {caption: '', chapter: '', quick: false};
  private readonly lastRods = new WeakMap<Prop, Rod[]>();

  addStrand(start: Vector, colour: Vector) {
    const letter = String.fromCharCode(97 + this.strands.length);
    this.strands.push(new Strand(this.beads, letter, start, colour));
    return this.strands.at(-1)!;
  }

  /** The caption from now on. The slow take waits until there has been time to read it. */
  say(caption: string) {
    this.labels.caption = caption;
  }

  chapter(label: string) {
    this.labels.chapter = label;
  }

  /** Runs tracks together, solving the yarn. */
  play(seconds: number, ...tracks: Track[]) {
    const count = Math.max(1, Math.round((seconds * CLIP_FORMAT.fps) / this.tempo));
    const poseAt = (frame: number) => tracks.forEach(track => track(frame / count));
    let before = this.landmarks();
    for (let frame = 0; frame < count; frame++) {
      poseAt(frame + 1);
      const after = this.landmarks();
      const movement = Math.max(...after.map((point, at) => distance(point, before[at] ?? point)));
      const beats = Math.ceil(Math.max(FEWEST_BEATS * this.tempo, movement / MOVE_PER_BEAT));
      for (let beat = 1; beat <= beats; beat++) {
        poseAt(frame + beat / beats);
        this.beat();
      }
      this.frames?.push(this.record(movement));
      before = after;
    }
  }

  /** Lets newly laid yarn, which may overlap, fall into place. The clearance checks start here. */
  finishLaying() {
    this.settle();
    this.solver.yarnContacts.leastGap = this.solver.rodContacts.leastGap = Infinity;
  }

  /** Chooses a part of the script for the quick take, which otherwise shows all of it. */
  quickly(part: () => void) {
    this.labels.quick = true;
    part();
    this.labels.quick = false;
  }

  expect(what: string, actual: unknown, wanted: unknown) {
    if (String(actual) === String(wanted)) return;
    this.fault(`${what} is [${String(actual)}], should be [${String(wanted)}]`);
  }

  /** Records a script. Whatever was played before happened off camera, but was checked too. */
  film(script: () => void): Footage {
    const {yarnContacts, rodContacts} = this.solver;
    const frames: Frame[] = (this.frames = []);
    script();
    const measures = {yarnGap: yarnContacts.leastGap, toolGap: rodContacts.leastGap};
    return {frames, faults: this.faults, measures};
  }

  /**
   * Works a stitch off camera to make its neighbours, then films one that must end as it began.
   * Where the fabric has stitches to spare, a take that does not is shot again on the next.
   */
  filmRepeat(warmUps: number, stitch: () => void, retakes = 0): Footage {
    for (let count = 0; count < warmUps; count++) stitch();
    const first = this.outlines();
    const footage = this.film(stitch);
    const {point, width: seam} = seamBetween(first, this.outlines());
    if (seam > WIDEST_SEAM && retakes && !this.faults.length) {
      return this.filmRepeat(0, stitch, retakes - 1);
    }
    if (seam > WIDEST_SEAM) {
      this.fault(`the end is ${seam.toFixed(2)} from the start near ${spell(point)}`);
    }
    return {...footage, measures: {...footage.measures, seam}};
  }

  private settle() {
    let beats = 0;
    do this.beat(false);
    while (!this.solver.atRest && ++beats < LONGEST_SETTLING);
  }

  private beat(checked = true) {
    const {yarnContacts, rodContacts} = this.solver;
    const before = this.clearances();
    for (const strand of this.strands) strand.pose();
    this.solver.beat(
      [...this.props].flatMap(prop => {
        const [last, rods] = [this.lastRods.get(prop), prop.rods()];
        this.lastRods.set(prop, rods);
        return rods.map((rod, index) => [last?.[index] ?? rod, rod] as const);
      }),
    );
    if (!checked) return;
    const after = this.clearances();
    const near = (bead: number) => spell(this.seen(this.beads.at(bead)));
    if (before.yarn && !after.yarn) {
      this.fault(`yarn may have passed through yarn near ${near(yarnContacts.tightestBead)}`);
    }
    if (before.tool && !after.tool) {
      this.fault(`yarn entered a tool near ${near(rodContacts.tightestBead)}`);
    }
    if (before.pace && !after.pace) this.fault('a tool jumped');
  }

  /** Strands that never come within two steps of each other cannot have crossed unseen. */
  private clearances() {
    const {yarnContacts, rodContacts} = this.solver;
    return {
      yarn: yarnContacts.leastGap > 2 * LONGEST_STEP,
      tool: rodContacts.leastGap > 0,
      pace: rodContacts.longestMove < LONGEST_STEP * STEPS_PER_BEAT,
    };
  }

  private fault(problem: string) {
    const {frames, labels} = this;
    const when = frames ? `${(frames.length / CLIP_FORMAT.fps).toFixed(1)} s` : 'off camera';
    this.faults.push(`${when}, "${labels.caption}": ${problem}`);
  }

  /** Points that show how fast the script is moving things. */
  private landmarks() {
    const points = [this.seen([0, 0, 0])];
    for (const prop of this.props) {
      for (const {start, end} of prop.rods()) {
        const length = Math.min(WORKING_LENGTH, distance(start, end));
        points.push(start, add(start, unit(subtract(end, start)), length));
      }
    }
    for (const {grips, guides, loops} of this.strands) {
      for (const {line} of guides) points.push(...resample(line(), 12));
      for (const {place} of grips) points.push(place());
      for (const {centre, up, side, radius} of loops.map(({ring}) => ring())) {
        points.push(add(centre, up, radius), add(centre, side, radius));
      }
    }
    return points;
  }

  private readonly seen = (point: Vector) => {
    const offset = subtract(point, this.origin);
    return this.turn ? rotate(offset, [0, 1, 0], this.turn) : offset;
  };

  private outlines() {
    const yarn = this.strands.map(({whole}) =>
      this.beads.list(whole).map(bead => this.beads.at(bead)),
    );
    const chains = [...this.props].flatMap(prop => prop.chains());
    const tools = chains.map(chain => chain.map(({centre}) => centre));
    return [...yarn, ...tools].map(line => line.map(this.seen));
  }

  private record(movement: number): Frame {
    return {
      ...this.labels,
      movement,
      strands: this.strands.map(strand => recordStrand(strand, this.seen)),
      props: [...this.props].map(prop => ({
        colour: prop.colour,
        material: prop.material,
        chains: prop
          .chains()
          .map(
            chain =>
              new Float32Array(chain.flatMap(joint => [...this.seen(joint.centre), joint.radius])),
          ),
      })),
    };
  }
}
