export const VOICE_COMMANDS = ['row', 'rowBack', 'stitch', 'undo', 'done'] as const;
export type VoiceCommand = (typeof VOICE_COMMANDS)[number];
export type Vocabulary = Record<VoiceCommand, string[]>;

/** All that the recogniser has heard of one utterance. It may revise any word until it is final. */
export interface Heard {
  transcript: string;
  isFinal: boolean;
}

export const wordsOf = (text: string): string[] =>
  text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Silence for this long starts a new remark, even where the recogniser carries on. */
const PAUSE_MS = 1_200;
/** "And next" is a command; "I'll be back" is conversation. */
const STRAY_WORDS = 1;

/** Turns a recogniser's results into commands, giving each spoken word once. */
export function createCommandReader(vocabulary: Vocabulary) {
  const phrases = VOICE_COMMANDS.flatMap(command =>
    vocabulary[command].map(phrase => ({command, words: wordsOf(phrase)})),
  )
    .filter(({words}) => words.length > 0)
    .sort((a, b) => b.words.length - a.words.length);
  let seen = {commands: 0, words: 0, remarkStart: 0, at: 0};

  return ({transcript, isFinal}: Heard, now: number): VoiceCommand[] => {
    const words = wordsOf(transcript);
    const remarkStart = now - seen.at > PAUSE_MS ? seen.words : seen.remarkStart;
    const fresh: VoiceCommand[] = [];
    let commands = 0;
    let strays = 0;
    for (let at = 0; at < words.length;) {
      const phrase = phrases.find(each =>
        each.words.every((word, offset) => words[at + offset] === word),
      );
      if (!phrase) strays += Number(at >= remarkStart);
      else if (++commands > seen.commands && strays <= STRAY_WORDS) fresh.push(phrase.command);
      at += phrase?.words.length ?? 1;
    }
    seen = isFinal
      ? {commands: 0, words: 0, remarkStart: 0, at: now}
      : {commands: Math.max(commands, seen.commands), words: words.length, remarkStart, at: now};
    return fresh;
  };
}
