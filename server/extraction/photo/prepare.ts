import sharp, {type Sharp} from 'sharp';
import {failAs} from '../errors';

// Each picture is used once, so libvips's cache would only hold memory.
sharp.cache(false);

/** The long edge, in pixels, at which a page of ordinary print is recognised best. */
const READING_EDGE = 3000;
const LIGHT_MAP_EDGE = 200;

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

/** Divides a picture by the brightness of its paper, which takes the shadows out. */
export async function evenLight(picture: Sharp): Promise<Grey> {
  const fitted = picture
    .clone()
    .resize(READING_EDGE, READING_EDGE, {fit: 'inside', withoutEnlargement: true});
  const page = await toGrey(fitted).catch(failAs('file_damaged'));
  const small = await toGrey(fromGrey(page).resize(LIGHT_MAP_EDGE, LIGHT_MAP_EDGE, {fit: 'fill'}));
  const paper = await toGrey(fromGrey(small).median(9));
  const light = await toGrey(
    fromGrey(paper).resize(page.width, page.height, {fit: 'fill', kernel: 'linear'}),
  );
  const {pixels} = page;
  for (let i = 0; i < pixels.length; i++) {
    pixels[i] = Math.min(255, (265 * (pixels[i] ?? 0)) / (light.pixels[i] || 1));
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
