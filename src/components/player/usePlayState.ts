import type {Playback, PlayState} from '@utils/player/playback';
import {useSyncExternalStore} from 'react';

/** The time moves ten times a second, so each part renders only when what it picks has changed. */
export const usePlayState = <Value>(playback: Playback, pick: (state: PlayState) => Value) =>
  useSyncExternalStore(playback.subscribe, () => pick(playback.state()));
