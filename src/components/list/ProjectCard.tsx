import {HeaderButton, ProgressCard} from '@components/common';
import type {Project} from '@loopling/contract';
import {formatDay, formatMinutes} from '@utils/dates';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useTranslation} from 'react-i18next';

interface Props {
  project: Project;
  selected?: boolean;
  onPress(): void;
  onLongPress?(): void;
  onOptions?(): void;
}

export function ProjectCard({project, onOptions, ...card}: Props) {
  const {t} = useTranslation();
  const {name, state, row, progress, finishedAt, secondsWorked = 0} = project;
  const finished = state === 'finished';
  const facts = [
    finished && finishedAt
      ? t('projects.finishedOn', {date: formatDay(finishedAt)})
      : t(`projects.states.${state}`),
    !finished &&
      progress !== undefined &&
      t('projects.percent', {percent: Math.floor(progress * 100)}),
    secondsWorked >= 60 && formatMinutes(secondsWorked / 60),
  ];
  return (
    <ProgressCard
      {...card}
      title={name}
      caption={facts.filter(Boolean).join(' · ')}
      figure={finished ? undefined : String(row)}
      progress={progress ?? 0}
      finished={finished}
      trailing={
        onOptions && (
          <HeaderButton
            icon={EllipsisVertical}
            iconSize={20}
            label={t('projects.options', {name})}
            onPress={onOptions}
          />
        )
      }
    />
  );
}
