import {writeProject} from '@loopling/craft';
import {renderSwatch} from '@loopling/render/pictures';
import sharp from 'sharp';

/** A drawn swatch that is not among the training ones, at the size that a phone uploads. */
export async function swatchPhoto(stitch) {
  const cloth = writeProject(stitch, {use: 'cloth', size: [14], toolMm: 5});
  const picture = await renderSwatch(cloth, {colours: {A: '#9db8a4'}, zoom: 1.6, seed: 1});
  return sharp(picture).resize(1200, 1600).jpeg().toBuffer();
}
