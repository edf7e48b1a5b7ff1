import {
  AppText,
  Card,
  Choices,
  FormField,
  Page,
  PillButton,
  Screen,
  UnsavedDialog,
} from '@components/common';
import {ColourChoice, MissingProject, Nudge} from '@components/counter';
import {useOpenProject, type OpenProject} from '@hooks/tracker/useOpenProject';
import {useReminderForm} from '@hooks/tracker/useReminderForm';
import {PROJECT_LIMITS} from '@loopling/contract';
import type {StaticScreenProps} from '@react-navigation/native';
import {scheduleWords} from '@utils/trackerWords';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

function ReminderForm({open, reminderId}: {open: OpenProject; reminderId?: string}) {
  const {t} = useTranslation();
  const form = useReminderForm(open, reminderId);
  const {control, typed, schedule, pieces} = form;
  const number = {
    control,
    inputMode: 'numeric',
    selectTextOnFocus: true,
    invalid: t('tracker.aboveZero'),
  } as const;
  const example = t('tracker.reminders.messageExample');
  return (
    <Screen
      title={t(form.remove ? 'tracker.reminders.edit' : 'tracker.reminders.add')}
      onBack={form.back}
      footer={<PillButton label={t('common.save')} onPress={form.save} />}>
      <Page>
        <Card>
          <AppText variant="label" colour="muted">
            {t('tracker.reminders.preview')}
          </AppText>
          <Nudge text={typed.message?.trim() || example} colour={typed.colour ?? ''} />
          <AppText variant="small" aria-live="polite">
            {schedule ? scheduleWords(t, schedule) : '…'}
          </AppText>
        </Card>
        <FormField
          control={control}
          name="message"
          label={t('tracker.reminders.message')}
          placeholder={example}
          limit={PROJECT_LIMITS.message}
          invalid={t('tracker.reminders.messageInvalid', {most: PROJECT_LIMITS.message})}
        />
        <View className="gap-1">
          <View className="flex-row gap-3">
            <FormField
              {...number}
              name="every"
              label={t('tracker.reminders.every')}
              className="flex-1"
            />
            <FormField
              {...number}
              name="from"
              label={t('tracker.reminders.from')}
              className="flex-1"
            />
          </View>
          <AppText variant="caption" colour="muted">
            {t('tracker.reminders.counting', {row: form.currentRow})}
          </AppText>
        </View>
        <Controller
          control={control}
          name="ending"
          render={({field: {value, onChange}}) => (
            <Choices
              label={t('tracker.reminders.ends')}
              options={form.endings.map(ending => ({
                value: ending,
                label: t(`tracker.reminders.end.${ending}`),
              }))}
              value={value}
              onChange={onChange}
            />
          )}
        />
        {typed.ending === 'until' && (
          <FormField
            {...number}
            name="until"
            label={t('tracker.reminders.until')}
            invalid={t('tracker.reminders.untilInvalid')}
          />
        )}
        {typed.ending === 'times' && (
          <FormField {...number} name="times" label={t('tracker.reminders.times')} />
        )}
        {pieces.length > 1 && (
          <Controller
            control={control}
            name="piece"
            render={({field: {value, onChange}}) => (
              <Choices
                label={t('tracker.reminders.scope')}
                options={[null, ...pieces].map(piece => ({
                  value: piece,
                  label: piece ?? t('tracker.reminders.everyPiece'),
                }))}
                value={value}
                onChange={onChange}
              />
            )}
          />
        )}
        <Controller
          control={control}
          name="colour"
          render={({field: {value, onChange}}) => (
            <ColourChoice value={value} onChange={onChange} />
          )}
        />
        {form.remove && (
          <PillButton tone="danger" label={t('tracker.reminders.remove')} onPress={form.remove} />
        )}
      </Page>
      {form.question && <UnsavedDialog {...form.question} />}
    </Screen>
  );
}

export function ReminderScreen({
  route,
}: StaticScreenProps<{projectId: string; reminderId?: string}>) {
  const open = useOpenProject(route.params.projectId);
  return open ? (
    <ReminderForm open={open} reminderId={route.params.reminderId} />
  ) : (
    <MissingProject />
  );
}
