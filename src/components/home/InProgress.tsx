import {LinkRow, RowGroup, Section, type Action} from '@components/common';
import {ProjectCard} from '@components/list';
import type {Project} from '@loopling/contract';
import {useTranslation} from 'react-i18next';

interface Props {
  projects: Project[];
  starts: Action[];
  onOpen(projectId: string): void;
  onSeeAll(): void;
}

export function InProgress({projects, starts, onOpen, onSeeAll}: Props) {
  const {t} = useTranslation();
  return projects.length > 0 ? (
    <Section title={t('home.inProgress')} link={{label: t('common.seeAll'), onPress: onSeeAll}}>
      {projects.map(project => (
        <ProjectCard key={project.id} project={project} onPress={() => onOpen(project.id)} />
      ))}
    </Section>
  ) : (
    <Section title={t('home.start')}>
      <RowGroup>
        {starts.map(start => (
          <LinkRow key={start.label} {...start} />
        ))}
      </RowGroup>
    </Section>
  );
}
