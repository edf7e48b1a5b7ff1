import {ease} from '../../maths';
import {type Area, BEAD_SIZE, type Camera, Scene, Surface, drawTube, project} from '../../raster';
import type {ClipAngle} from '../manifest';
import type {Frame} from '../stage';
import type {Technique} from '../technique';
import {Changes} from './changes';
import {type Bounds, fillScene} from './frameScene';
import {Light, SHADOW_REACH} from './light';
import {soften} from './soften';

/** Bits of a sorting key that hold the bead's number; the rest hold its depth. */
const INDEX_BITS = 19;

/** One still camera. It draws frame after frame, redrawing only what has changed. */
export class View {
  /** The last frame, as 4:2:0 planes in BT.709 video range. */
  readonly planes: Uint8Array;
  private readonly camera: Camera;
  private readonly bounds: Bounds;
  private readonly fadeFrom: number;
  private readonly shadow: number;
  /** Where the picture lies in the surface, whose margin lets lighting look past its edges. */
  private readonly area: Area;
  private readonly surface: Surface;
  private readonly light: Light;
  private readonly changes: Changes;
  private readonly picture: Int32Array;
  private readonly scene = new Scene();
  private fades = new Float32Array(0);
  private order = new Uint32Array(0);

  constructor(
    {cameras, fade}: Pick<Technique, 'cameras' | 'fade'>,
    angle: ClipAngle,
    private readonly width: number,
    private readonly height: number,
  ) {
    const {target, span} = cameras.front;
    const [fadeFrom, fadeTo] = fade ?? [0.62 * span, 0.85 * span];
    const zoom = width / cameras[angle].span;
    this.camera = cameras[angle];
    this.bounds = {centre: target, yarn: fadeTo, props: 0.7 * this.camera.distance};
    this.fadeFrom = fadeFrom;
    this.shadow = Math.ceil(SHADOW_REACH * zoom);
    const margin = this.shadow + 8;
    this.area = {left: margin, top: margin, right: margin + width, bottom: margin + height};
    this.surface = new Surface(width + 2 * margin, height + 2 * margin);
    this.light = new Light(this.surface, zoom);
    this.changes = new Changes(this.area);
    this.picture = new Int32Array(this.light.pixels.length);
    this.planes = new Uint8Array(1.5 * width * height);
  }

  draw(frame: Frame) {
    const {scene, surface, changes, light} = this;
    fillScene(scene, frame, this.bounds);
    this.measureFades();
    project(scene, this.camera, this.area);
    const {beads} = scene;
    changes.compare(scene, this.shadow);
    changes.each(area => surface.clear(area));
    const drawPart = (area: Area, at: number) => drawTube(surface, beads, at, area);
    for (const key of this.nearestFirst()) {
      changes.eachUnder(beads, (key & ((1 << INDEX_BITS) - 1)) * BEAD_SIZE, drawPart);
    }
    changes.each(area => light.shine(beads, this.fades, area));
    changes.each(area => light.fillIn(beads, this.fades, area));
    changes.each(area => {
      soften(surface, beads, light.pixels, this.picture, area);
      this.fillPlanes(area);
    });
  }

  /** The last frame, as bytes of red, green and blue. */
  rgb() {
    const {width, height, area} = this;
    const bytes = new Uint8Array(3 * width * height);
    for (let y = 0, at = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const colour = this.picture[(y + area.top) * this.surface.width + x + area.left]!;
        for (let shift = 0; shift < 24; shift += 8) bytes[at++] = colour >> shift;
      }
    }
    return bytes;
  }

  private measureFades() {
    const {beads, count} = this.scene;
    const [x, y, z] = this.bounds.centre;
    if (this.fades.length < beads.length) this.fades = new Float32Array(beads.length);
    for (let at = 0; at < count * BEAD_SIZE; at += BEAD_SIZE) {
      const away = Math.sqrt(
        (beads[at]! - x) ** 2 + (beads[at + 1]! - y) ** 2 + (beads[at + 2]! - z) ** 2,
      );
      this.fades[at] = beads[at + 11] ? 0 : ease(away, this.fadeFrom, this.bounds.yarn);
    }
  }

  /** Drawn in this order, most hidden pixels are passed over at once. */
  private nearestFirst() {
    const {beads, count} = this.scene;
    if (this.order.length < count) this.order = new Uint32Array(2 * count);
    for (let index = 0; index < count; index++) {
      this.order[index] = ((4096 - beads[index * BEAD_SIZE + 2]!) << INDEX_BITS) | index;
    }
    return this.order.subarray(0, count).sort();
  }

  private fillPlanes({left, top, right, bottom}: Area) {
    const {picture, planes, width, area} = this;
    const stride = this.surface.width;
    const size = width * this.height;
    for (let y = top; y < bottom; y += 2) {
      let luma = (y - area.top) * width + left - area.left;
      let chroma = size + (((y - area.top) * width) >> 2) + ((left - area.left) >> 1);
      for (let x = left; x < right; x += 2, luma += 2, chroma++) {
        let reds = 0;
        let greens = 0;
        let blues = 0;
        for (let corner = 0; corner < 4; corner++) {
          const colour = picture[(y + (corner >> 1)) * stride + x + (corner & 1)]!;
          const red = colour & 255;
          const green = (colour >> 8) & 255;
          const blue = (colour >> 16) & 255;
          planes[luma + (corner >> 1) * width + (corner & 1)] =
            (47 * red + 157 * green + 16 * blue + 4224) >> 8;
          reds += red;
          greens += green;
          blues += blue;
        }
        planes[chroma] = (112 * blues - 26 * reds - 86 * greens + 131584) >> 10;
        planes[chroma + (size >> 2)] = (112 * reds - 102 * greens - 10 * blues + 131584) >> 10;
      }
    }
  }
}
