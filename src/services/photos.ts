import {PHOTO_LIMITS} from '@loopling/contract';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {PickError, refuseAs} from './PickError';

const {longEdge, shortEdge} = PHOTO_LIMITS;

/** The system's picker needs no permission. Gives the photos' URIs in the order of picking. */
export async function pickPhotos(limit: number) {
  const {assets} = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  }).catch(refuseAs('file_type'));
  return assets?.map(asset => asset.uri) ?? [];
}

/**
 * Gives the URI of an upright JPEG within the limits. Loading applies the camera's rotation, and
 * only pixels are written out, so the photo's location stays behind.
 */
export async function preparePhoto(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  const held: {release(): void}[] = [context];
  async function render() {
    const image = await context.renderAsync().catch(refuseAs('file_type'));
    held.push(image);
    return image;
  }

  try {
    let image = await render();
    const {width, height} = image;
    if (Math.min(width, height) < shortEdge) throw new PickError('photo_too_small');
    if (Math.max(width, height) > longEdge) {
      context.resize(width > height ? {width: longEdge} : {height: longEdge});
      image = await render();
    }
    return (await image.saveAsync({format: SaveFormat.JPEG, compress: 0.9})).uri;
  } finally {
    // A decoded photo takes some 50 MB, which the garbage collector is slow to notice.
    for (const each of held) each.release();
  }
}
