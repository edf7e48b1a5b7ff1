import {type Vector, add, cross, ease, sin} from '../../maths';
import {Material, type MaterialId} from '../../raster';
import type {Rod} from '../solver/rodContacts';
import {COLOURS} from './colours';
import {type Pose, around, axis, mixPose} from './pose';
import type {Track} from './tracks';

export interface Joint {
  centre: Vector;
  radius: number;
}

/** Anything solid on the stage: a hook, a needle, a hand. */
export interface Prop {
  colour: Vector;
  material: MaterialId;
  /** What is drawn, as chains of joints. */
  chains(): Joint[][];
  /** What the yarn feels. */
  rods(): Rod[];
}

export const rodsOf = (chains: Joint[][]): Rod[] =>
  chains.flatMap(chain =>
    chain.slice(1).map(({centre, radius}, index) => ({
      start: chain[index]!.centre,
      end: centre,
      startRadius: chain[index]!.radius,
      endRadius: radius,
    })),
  );

export type Shape = [fromTip: number, towardsNotch: number, radius: number, aside?: number][][];

export function placeShape(shape: Shape, pose: Pose): Joint[][] {
  const shaft = axis(pose);
  const notch = around(pose, pose.roll);
  const side = cross(shaft, notch);
  return shape.map(chain =>
    chain.map(([fromTip, towardsNotch, radius, aside = 0]) => ({
      centre: add(add(add(pose.tip, shaft, fromTip), notch, towardsNotch), side, aside),
      radius,
    })),
  );
}

/** A rigid prop. */
export class Tool implements Prop {
  material: MaterialId = Material.polished;

  constructor(
    readonly shape: Shape,
    public pose: Pose,
    public colour: Vector = COLOURS.tool,
  ) {}

  chains() {
    return placeShape(this.shape, this.pose);
  }

  rods() {
    return rodsOf(placeShape(this.shape, this.pose));
  }

  /** Halfway there, the tip is `bulge` away from the straight path. */
  moveTo(to: Pose, bulge: Vector = [0, 0, 0]): Track {
    const from = this.pose;
    return time => {
      const pose = mixPose(from, to, ease(time));
      this.pose = {...pose, tip: add(pose.tip, bulge, sin(180 * ease(time)))};
    };
  }
}
