import {useServices} from '@hooks/data';
import {usePictures} from '@hooks/patterns/usePictures';
import {addressOf} from '@services/api/transport';
import {useCallback} from 'react';

/** Gives a catalogue picture's URI: on this phone if it is among those kept, else on the server. */
export function useCataloguePictures(kept: readonly string[]) {
  const {apiUrl} = useServices();
  const local = usePictures(kept);
  return useCallback((path: string) => local[path] ?? addressOf(apiUrl, path), [local, apiUrl]);
}
