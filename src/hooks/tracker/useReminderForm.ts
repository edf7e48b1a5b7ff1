import {REMINDER_COLOURS} from '@constants/reminderColours';
import {zodResolver} from '@hookform/resolvers/zod';
import {useAttempt, useLeaveGuard} from '@hooks/common';
import {useRecord, useServices, useStore} from '@hooks/data';
import {reminderSchema} from '@loopling/contract';
import {standingAt} from '@loopling/craft';
import {useNavigation} from '@react-navigation/native';
import {removeReminder, saveReminder} from '@storage/projects';
import {typedCount} from '@utils/typedNumbers';
import {useForm, useWatch} from 'react-hook-form';
import {z} from 'zod';
import type {OpenProject} from './useOpenProject';

const ENDINGS = ['never', 'until', 'times'] as const;

const rowNumber = typedCount(1);

/** Only the field of the chosen ending has to make sense. */
const scheduleForm = z
  .object({
    every: rowNumber,
    from: rowNumber,
    ending: z.enum(ENDINGS),
    until: z.string(),
    times: z.string(),
  })
  .transform(({every, from, ending, ...typed}, context) => {
    const schedule = {every, from, until: null as number | null, times: null as number | null};
    if (ending === 'never') return schedule;
    const limit = typedCount(ending === 'until' ? from : 1).safeParse(typed[ending]);
    if (!limit.success) context.addIssue({code: 'custom', path: [ending]});
    return {...schedule, [ending]: limit.data};
  });

const {message, colour, piece} = reminderSchema.shape;
const reminderForm = z
  .object({message: z.string().trim().pipe(message), colour, piece})
  .and(scheduleForm);

export function useReminderForm({project, guide}: OpenProject, reminderId?: string) {
  const store = useStore();
  const {newId} = useServices();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const reminders = useRecord('projectReminders', project.id)?.reminders ?? [];
  const stored = reminders.find(({id}) => id === reminderId);
  const {pieceRows, leg} = standingAt(guide, project);
  const colours = Object.values(REMINDER_COLOURS);

  const {control, handleSubmit, formState} = useForm<
    z.input<typeof reminderForm>,
    unknown,
    z.output<typeof reminderForm>
  >({
    resolver: zodResolver(reminderForm),
    defaultValues: {
      message: stored?.message ?? '',
      colour: stored?.colour ?? colours[reminders.length % colours.length],
      piece: stored ? stored.piece : (leg.step.piece ?? null),
      every: String(stored?.every ?? 4),
      from: String(stored?.from ?? pieceRows + 1),
      ending: stored?.until ? 'until' : stored?.times ? 'times' : 'never',
      until: String(stored?.until ?? ''),
      times: String(stored?.times ?? ''),
    },
  });
  const typed = useWatch({control});
  const guard = useLeaveGuard(formState.isDirty);
  const leaveAfter = (write: () => unknown) =>
    attempt(() => {
      write();
      guard.release();
      navigation.goBack();
    });

  return {
    control,
    typed,
    endings: ENDINGS,
    schedule: scheduleForm.safeParse(typed).data,
    pieces: [
      ...new Set(
        guide.legs.flatMap(({step}) =>
          step.piece && (step.targetRows || step === leg.step) ? [step.piece] : [],
        ),
      ),
    ],
    currentRow: pieceRows + 1,
    question: guard.question,
    back: () => navigation.goBack(),
    save: handleSubmit(reminder =>
      leaveAfter(() => saveReminder(store, project.id, {...reminder, id: reminderId ?? newId()})),
    ),
    remove: stored && (() => leaveAfter(() => removeReminder(store, project.id, stored.id))),
  };
}
