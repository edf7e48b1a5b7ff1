import chime from '@assets/sounds/chime.wav';
import click from '@assets/sounds/click.wav';
import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';
import {trigger} from 'react-native-haptic-feedback';

/** Each feels and sounds different, so that a maker need not look up. */
const SIGNALS = {
  stitch: {sound: 'click', volume: 0.4, haptic: 'impactLight'},
  row: {sound: 'click', volume: 1, haptic: 'impactHeavy'},
  back: {sound: 'click', volume: 0.4, haptic: 'notificationWarning'},
  milestone: {sound: 'chime', volume: 1, haptic: 'notificationSuccess'},
} as const;

export type Signal = keyof typeof SIGNALS;

export const vibrate = (signal: Signal) => trigger(SIGNALS[signal].haptic);

// A count that is saved must not be reported as failed because its click could not be played.
const silently = () => {};

export function openSounds() {
  // Beside the maker's music, and not when the phone is silenced.
  setAudioModeAsync({interruptionMode: 'mixWithOthers', playsInSilentMode: false}).catch(silently);
  // On iOS a player would otherwise end the audio session, and with it the listening for voice.
  const options = {keepAudioSessionActive: true};
  const players = {
    click: createAudioPlayer(click, options),
    chime: createAudioPlayer(chime, options),
  };
  return {
    play(signal: Signal) {
      const {sound, volume} = SIGNALS[signal];
      const player = players[sound];
      // It has not loaded, as in a browser that went offline first.
      if (!player.duration) return;
      player.volume = volume;
      player
        .seekTo(0)
        .then(() => player.play())
        .catch(silently);
    },
    close() {
      for (const player of Object.values(players)) player.release();
    },
  };
}
