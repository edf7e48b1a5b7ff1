import type {Heard} from '@utils/spokenCommands';
import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import {Platform} from 'react-native';

export type VoiceProblem = 'unsupported' | 'language' | 'denied' | 'failed';

/**
 * A language that this phone recognises by itself. Asking for on-device recognition is not enough:
 * iOS, for a language that it lacks, and Android before 13 quietly use a server instead.
 */
async function onDeviceLanguage(): Promise<string | undefined> {
  const {installedLocales} = await recogniser.getSupportedLocales({});
  const [own] = Intl.DateTimeFormat().resolvedOptions().locale.split('-u-');
  const ownLanguage = installedLocales.find(locale => locale === own);
  // iOS lists its server's languages too, and vouches only for the phone's own.
  if (Platform.OS === 'ios') return ownLanguage;
  const english = installedLocales.filter(locale => locale.startsWith('en'));
  return english.find(locale => locale === own) ?? english[0] ?? ownLanguage;
}

export async function prepareVoice(): Promise<{language: string} | {problem: VoiceProblem}> {
  const tooOld = Platform.OS === 'android' && Platform.Version < 33;
  if (tooOld || !recogniser.supportsOnDeviceRecognition()) return {problem: 'unsupported'};
  try {
    const language = await onDeviceLanguage();
    if (!language) return {problem: Platform.OS === 'android' ? 'language' : 'unsupported'};
    const {granted} = await recogniser.requestMicrophonePermissionsAsync();
    return granted ? {language} : {problem: 'denied'};
  } catch {
    return {problem: 'failed'};
  }
}

export const downloadVoiceLanguage = () =>
  recogniser.androidTriggerOfflineModelDownload({locale: 'en-US'});

const LASTING: Partial<Record<ExpoSpeechRecognitionErrorCode, VoiceProblem>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unsupported',
  'language-not-supported': 'unsupported',
};
const SILENCE: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout', 'aborted'];
const RESTART_MS = 300;
const MOST_FAILURES = 5;

interface Listener {
  language: string;
  /** Words to favour. */
  hints: string[];
  onHeard(heard: Heard): void;
  onProblem(problem: VoiceProblem): void;
}

/** Listens until the returned function is called. Phones stop after a silence, so it starts again. */
export function listen({language, hints, onHeard, onProblem}: Listener): () => void {
  let failures = 0;
  let restart: ReturnType<typeof setTimeout> | undefined;
  const endUtterance = () => onHeard({transcript: '', isFinal: true});
  const start = () =>
    recogniser.start({
      lang: language,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      contextualStrings: hints,
      iosTaskHint: 'confirmation',
      // The default would stop an audiobook and muffle the click.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'mixWithOthers'],
        mode: 'default',
      },
    });
  const subscriptions = [
    recogniser.addListener('result', ({results, isFinal}) => {
      failures = 0;
      onHeard({transcript: results[0]?.transcript ?? '', isFinal});
    }),
    recogniser.addListener('nomatch', endUtterance),
    recogniser.addListener('error', ({error}) => {
      failures = SILENCE.includes(error) ? 0 : failures + 1;
      const problem = LASTING[error] ?? (failures >= MOST_FAILURES && 'failed');
      if (problem) onProblem(problem);
    }),
    recogniser.addListener('end', () => {
      endUtterance();
      clearTimeout(restart);
      restart = setTimeout(start, RESTART_MS * 2 ** failures);
    }),
  ];
  start();
  return () => {
    clearTimeout(restart);
    for (const subscription of subscriptions) subscription.remove();
    recogniser.abort();
  };
}
