import {EmptyState, FormField, Page, PillButton, Screen, UnsavedDialog} from '@components/common';
import {useProjectDetailsForm} from '@hooks/projects/useProjectDetailsForm';
import {PROJECT_LIMITS} from '@loopling/contract';
import type {StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

const DETAILS = [
  ['yarn', PROJECT_LIMITS.detail],
  ['tool', PROJECT_LIMITS.detail],
  ['gauge', PROJECT_LIMITS.detail],
  ['notes', PROJECT_LIMITS.notes],
] as const;

export function ProjectDetailsScreen({route}: StaticScreenProps<{projectId: string}>) {
  const {t} = useTranslation();
  const {project, control, question, save, back} = useProjectDetailsForm(route.params.projectId);
  const day = {
    control,
    hint: t('projects.details.dateHint'),
    keyboardType: 'numbers-and-punctuation',
  } as const;
  return (
    <Screen
      title={t('projects.details.title')}
      onBack={back}
      footer={project && <PillButton label={t('common.save')} onPress={save} />}>
      {project ? (
        <Page>
          <FormField
            control={control}
            name="name"
            label={t('projects.name')}
            limit={PROJECT_LIMITS.name}
            invalid={t('projects.nameInvalid', {limit: PROJECT_LIMITS.name})}
          />
          <FormField
            {...day}
            name="startedAt"
            label={t('projects.details.started')}
            invalid={t('projects.details.dateInvalid')}
          />
          {project.state === 'finished' && (
            <FormField
              {...day}
              name="finishedAt"
              label={t('projects.details.finished')}
              invalid={t('projects.details.finishInvalid')}
            />
          )}
          {DETAILS.map(([name, limit]) => (
            <FormField
              key={name}
              control={control}
              name={name}
              label={t(`projects.details.${name}`)}
              limit={limit}
              invalid={t('projects.details.tooLong', {limit})}
              multiline={name === 'notes'}
            />
          ))}
        </Page>
      ) : (
        <EmptyState
          mood="puzzled"
          title={t('projects.details.gone')}
          actions={[{label: t('common.back'), onPress: back}]}
        />
      )}
      {question && <UnsavedDialog {...question} />}
    </Screen>
  );
}
