import {useAttempt} from '@hooks/common';
import {useServices, useSetting} from '@hooks/data';
import {downloadVoiceLanguage, listen, prepareVoice, type VoiceProblem} from '@services/voice';
import {ownVoiceWords} from '@storage/projects';
import {
  createCommandReader,
  VOICE_COMMANDS,
  wordsOf,
  type VoiceCommand,
} from '@utils/spokenCommands';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

const SHOWN_WORDS = 3;

/** The microphone is off each time a project opens, and rests while `ready` is false. */
export function useVoice(
  ready: boolean,
  enter: (input: {kind: VoiceCommand}) => void,
  onProblem: (problem: VoiceProblem) => void,
) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const attempt = useAttempt();
  const [ownWords] = useSetting(ownVoiceWords);
  const [language, setLanguage] = useState<string | null>(null);
  const [heard, setHeard] = useState('');
  const obey = useEffectEvent((kind: VoiceCommand) => enter({kind}));

  useEffect(() => {
    if (!language || !ready) return;
    const vocabulary = {...ownWords};
    for (const command of VOICE_COMMANDS)
      vocabulary[command] = [t(`tracker.voice.usual.${command}`), ...ownWords[command]];
    const commandsIn = createCommandReader(vocabulary);
    return listen({
      language,
      hints: Object.values(vocabulary).flat(),
      onHeard(result) {
        for (const command of commandsIn(result, clock.now())) obey(command);
        if (result.transcript) setHeard(wordsOf(result.transcript).slice(-SHOWN_WORDS).join(' '));
      },
      onProblem(problem) {
        setLanguage(null);
        onProblem(problem);
      },
    });
  }, [language, ready, ownWords, t, clock, onProblem]);

  const toggle = useCallback(async () => {
    setHeard('');
    if (language) return setLanguage(null);
    const prepared = await prepareVoice();
    if ('problem' in prepared) onProblem(prepared.problem);
    else setLanguage(prepared.language);
  }, [language, onProblem]);

  return {
    on: language !== null,
    heard,
    toggle,
    remedy: (problem: VoiceProblem) =>
      attempt(() => (problem === 'language' ? downloadVoiceLanguage() : Linking.openSettings())),
  };
}
