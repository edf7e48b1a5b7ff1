import {useServices} from '@hooks/data';
import {usePictures} from '@hooks/patterns/usePictures';
import {addressOf} from '@services/api/transport';
import {useMemo} from 'react';

/** Gives a catalogue picture's URI: on this phone if it is among those kept, else on the server. */
export function useCataloguePictures(kept: readonly string[]) {
  const {apiUrl} = useServices();
  const local = usePictures(kept);
  const paths = kept.join();
  return useMemo(() => {
    const beingFound = new Set(paths.split(',').filter(path => !(path in local)));
    return (path: string) =>
      beingFound.has(path) ? undefined : (local[path] ?? addressOf(apiUrl, path));
  }, [paths, local, apiUrl]);
}
