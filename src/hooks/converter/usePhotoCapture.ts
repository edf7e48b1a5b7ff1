import {useTask} from '@hooks/common';
import {usePreventRemove} from '@react-navigation/native';
import {pickPhotos, preparePhoto} from '@services/photos';
import {PickError} from '@services/PickError';
import {useCameraPermissions} from 'expo-camera';
import {useState} from 'react';
import {Linking} from 'react-native';

interface Options {
  /** How many more photos may be added. */
  room: number;
  /** Takes the URI of a photo that is ready to upload. */
  onPhoto(uri: string): void;
}

/** Photos from the camera or the gallery, checked and scaled. */
export function usePhotoCapture({room, onPhoto}: Options) {
  const [permission, requestPermission] = useCameraPermissions({get: false});
  const [camera, setCamera] = useState<'closed' | 'open' | 'denied'>('closed');
  const {run, busy, error} = useTask();
  const close = () => setCamera('closed');
  const deny = () => setCamera('denied');

  // Back closes the camera, not the screen under it.
  usePreventRemove(camera === 'open', close);

  async function addFromGallery() {
    const picked = await pickPhotos(room);
    if (picked.length > 0) close();
    const refusals: unknown[] = picked.length > room ? [new PickError('too_many_pages')] : [];
    // One at a time, to spare memory; one that is refused does not cost the others.
    for (const uri of picked.slice(0, room)) {
      await preparePhoto(uri).then(onPhoto, refusal => refusals.push(refusal));
    }
    if (refusals.length > 0) throw refusals[0];
  }

  return {
    busy,
    error,
    full: room <= 0,
    denied: camera === 'denied',
    onOpenSettings: permission?.canAskAgain === false ? () => Linking.openSettings() : undefined,
    onOpenCamera: () =>
      requestPermission().then(({granted}) => setCamera(granted ? 'open' : 'denied'), deny),
    onOpenGallery: () => run(addFromGallery),
    /** For `Viewfinder`; null while the camera is closed. */
    viewfinder:
      camera === 'open'
        ? {
            busy,
            error,
            onClose: close,
            onUnavailable: deny,
            onShutter: (takePicture: () => Promise<{uri: string}>) =>
              run(async () => {
                onPhoto(await preparePhoto((await takePicture()).uri));
                if (room <= 1) close();
              }),
          }
        : null,
  };
}

export type PhotoCapture = ReturnType<typeof usePhotoCapture>;
