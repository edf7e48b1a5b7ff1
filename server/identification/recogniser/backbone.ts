import {readFile} from 'node:fs/promises';
import type {Sharp} from 'sharp';
import {WEIGHTS_FILE, weightsPath} from './weights';

export const GRAPH = new URL('./dinov2-base.onnx', import.meta.url);
const SIDE = 224;

/** Centred squares, as shares of the short edge: the fabric is often a small part of the photo. */
export const CROPS = [1, 0.6];

export async function cropOf(photo: Sharp, share: number) {
  const {width, height} = (await photo.metadata()).autoOrient;
  const edge = Math.max(1, Math.round(Math.min(width, height) * share));
  return photo
    .clone()
    .extract({left: (width - edge) >> 1, top: (height - edge) >> 1, width: edge, height: edge})
    .resize(SIDE, SIDE)
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
}

/**
 * DINOv2-base. Its features are the mean patch of layers 4, 6, 8, 10 and 12, since texture shows
 * in the middle layers, and the class token; they are averaged over the crops given.
 */
export async function loadBackbone(modelDir: string, threads: number) {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const {InferenceSession, Tensor} = await import('onnxruntime-node');
  const session = await InferenceSession.create(await readFile(GRAPH), {
    externalData: [{path: WEIGHTS_FILE, data: await readFile(weightsPath(modelDir))}],
    intraOpNumThreads: threads,
  });

  return async function featuresOf(crops: Buffer[]) {
    const each: Float32Array[] = [];
    for (const crop of crops) {
      const {features} = await session.run({pixels: new Tensor('uint8', crop, [SIDE, SIDE, 3])});
      each.push(features!.data as Float32Array);
    }
    return each[0]!.map(
      (_, at) => each.reduce((total, features) => total + features[at]!, 0) / each.length,
    );
  };
}
