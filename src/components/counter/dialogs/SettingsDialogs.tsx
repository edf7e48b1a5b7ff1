import {ConfirmDialog, FormField, PillButton} from '@components/common';
import {zodResolver} from '@hookform/resolvers/zod';
import {extraCounterSchema, PROJECT_LIMITS, type ExtraCounter} from '@loopling/contract';
import {MAX_COUNT} from '@loopling/craft';
import {VOICE_COMMANDS, wordsOf, type Vocabulary} from '@utils/spokenCommands';
import {typedCount} from '@utils/typedNumbers';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

const extraForm = z.object({
  name: z.string().trim().pipe(extraCounterSchema.shape.name),
  value: typedCount(0),
});

interface ExtraProps {
  counter?: ExtraCounter;
  onSave(counter: Omit<ExtraCounter, 'id'>, id?: string): void;
  onRemove(id: string): void;
  onClose(): void;
}

export function ExtraCounterDialog({counter, onSave, onRemove, onClose}: ExtraProps) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(extraForm),
    defaultValues: {name: counter?.name ?? '', value: String(counter?.value ?? 0)},
  });
  const save = () => void handleSubmit(typed => onSave(typed, counter?.id))();
  return (
    <ConfirmDialog
      title={t(counter ? 'tracker.extras.edit' : 'tracker.extras.add')}
      confirm={{label: t('common.save'), onPress: save}}
      onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label={t('tracker.extras.name')}
        limit={PROJECT_LIMITS.counterName}
        invalid={t('tracker.extras.nameInvalid', {most: PROJECT_LIMITS.counterName})}
        autoFocus={!counter}
        onSubmitEditing={save}
      />
      <FormField
        control={control}
        name="value"
        label={t('tracker.extras.value')}
        invalid={t('tracker.wholeNumber', {most: MAX_COUNT})}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={save}
      />
      {counter && (
        <PillButton tone="danger" label={t('common.delete')} onPress={() => onRemove(counter.id)} />
      )}
    </ConfirmDialog>
  );
}

const phrases = z
  .string()
  .transform(text =>
    [...new Set(text.split(/[,;]/).map(phrase => wordsOf(phrase).join(' ')))].filter(Boolean),
  );

interface WordsProps {
  words: Vocabulary;
  onSave(words: Vocabulary): void;
  onClose(): void;
}

export function VoiceWordsDialog({words, onSave, onClose}: WordsProps) {
  const {t} = useTranslation();
  const wordsForm = z.record(z.enum(VOICE_COMMANDS), phrases).superRefine((typed, context) => {
    for (const command of VOICE_COMMANDS) {
      const taken = VOICE_COMMANDS.filter(other => other !== command).flatMap(other => [
        t(`tracker.voice.usual.${other}`),
        ...typed[other],
      ]);
      if (typed[command].some(phrase => taken.includes(phrase)))
        context.addIssue({code: 'custom', path: [command]});
    }
  });
  const {control, handleSubmit} = useForm<z.input<typeof wordsForm>, unknown, Vocabulary>({
    resolver: zodResolver(wordsForm),
    defaultValues: Object.fromEntries(
      VOICE_COMMANDS.map(command => [command, words[command].join(', ')]),
    ),
  });
  return (
    <ConfirmDialog
      title={t('tracker.voice.words')}
      message={t('tracker.voice.wordsMessage')}
      confirm={{label: t('common.save'), onPress: handleSubmit(typed => onSave(typed))}}
      onClose={onClose}>
      {VOICE_COMMANDS.map(command => (
        <FormField
          key={command}
          control={control}
          name={command}
          label={t(`tracker.voice.command.${command}`)}
          hint={t('tracker.voice.wordsHint', {word: t(`tracker.voice.usual.${command}`)})}
          invalid={t('tracker.voice.wordsInvalid')}
          autoCapitalize="none"
        />
      ))}
    </ConfirmDialog>
  );
}
