import * as Speech from 'expo-speech';

/** Reads captions aloud. It finishes its sentence, and then says the latest that it was given. */
export function createNarrator() {
  let speaking = false;
  let waiting: string | null = null;

  function sayNext() {
    const text = waiting;
    waiting = null;
    speaking = text !== null;
    if (text === null) return;
    Speech.speak(text, {
      language: 'en-GB',
      // The system's own audio session lowers other sound, and leaves the video's as it is.
      useApplicationAudioSession: false,
      onDone: sayNext,
      onError: sayNext,
    });
  }

  return {
    say(text: string) {
      waiting = text;
      if (!speaking) sayNext();
    },
    stop() {
      waiting = null;
      void Speech.stop();
    },
  };
}
