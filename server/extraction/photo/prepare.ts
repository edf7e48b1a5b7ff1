import sharp, {type Sharp} from 'sharp';
import {failAs} from '../errors';

// Each picture is used once, so libvips's cache would only hold memory.
sharp.cache(false);

/** The long edge, in pixels, at which a page of ordinary print is recognised. */
export const READING_EDGE = 2400;
/** Along the long edge. Each is about a letter wide, so it nearly always holds some bare paper. */
const PATCHES = 200;
/** Of the paper's brightness: anything lighter is grain. */
const WHITE_POINT = 0.92;
/** In levels of brightness. It does not shrink in a shadow, so dividing would enlarge it. */
const SENSOR_NOISE = 5;
/** Darkens faint ink. */
const INK_GAMMA = 1.6;

const TONES = Uint8Array.from(
  {length: 256},
  (_, tone) => 255 * Math.min(1, tone / 255 / WHITE_POINT) ** INK_GAMMA,
);

export interface Grey {
  pixels: Buffer;
  width: number;
  height: number;
}

export async function toGrey(picture: Sharp): Promise<Grey> {
  const {data, info} = await picture.greyscale().raw().toBuffer({resolveWithObject: true});
  return {pixels: data, width: info.width, height: info.height};
}

export const fromGrey = ({pixels, width, height}: Grey) =>
  sharp(pixels, {raw: {width, height, channels: 1}});

/** Patterns print each size's numbers in a colour, and a pale one is dark in one channel alone. */
async function darkestChannelOf(picture: Sharp): Promise<Grey> {
  const {data, info} = await picture
    .clone()
    .resize(READING_EDGE, READING_EDGE, {fit: 'inside', withoutEnlargement: true})
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(failAs('file_damaged'));
  const pixels = Buffer.alloc(info.width * info.height);
  for (let i = 0, at = 0; i < pixels.length; i++, at += info.channels) {
    pixels[i] = Math.min(data[at] ?? 0, data[at + 1] ?? 0, data[at + 2] ?? 0);
  }
  return {pixels, width: info.width, height: info.height};
}

/** The picture as it would look without its ink. */
async function paperOf({pixels, width, height}: Grey) {
  const side = Math.ceil(Math.max(width, height) / PATCHES);
  const size = {width: Math.ceil(width / side), height: Math.ceil(height / side)};
  const brightest = Buffer.alloc(size.width * size.height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const patch = Math.floor(y / side) * size.width + Math.floor(x / side);
      brightest[patch] = Math.max(brightest[patch] ?? 0, pixels[y * width + x] ?? 0);
    }
  }
  const smooth = await toGrey(fromGrey({pixels: brightest, ...size}).blur(1));
  return toGrey(fromGrey(smooth).resize(width, height, {fit: 'fill', kernel: 'linear'}));
}

/** Divides a picture by the brightness of its paper, which takes the shadows out. */
export async function evenLight(picture: Sharp): Promise<Grey> {
  const page = await darkestChannelOf(picture);
  const {pixels: paper} = await paperOf(page);
  const {pixels} = page;
  for (let i = 0; i < pixels.length; i++) {
    pixels[i] =
      TONES[
        Math.min(255, Math.floor((255 * ((pixels[i] ?? 0) + SENSOR_NOISE)) / (paper[i] || 1)))
      ] ?? 0;
  }
  return page;
}

/** Turns a page clockwise by `degrees`, at the size for recognition. */
export function straighten(page: Grey, degrees: number) {
  const scale = Math.min(3, READING_EDGE / Math.max(page.width, page.height));
  const cos = scale * Math.cos((degrees * Math.PI) / 180);
  const sin = scale * Math.sin((degrees * Math.PI) / 180);
  return toGrey(fromGrey(page).affine([cos, -sin, sin, cos], {background: 'white'}));
}
