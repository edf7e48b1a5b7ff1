import {useAttempt, useNotify} from '@hooks/common';
import {useServices, useStore} from '@hooks/data';
import type {Project} from '@loopling/contract';
import {useNavigation} from '@react-navigation/native';
import {
  deleteProject,
  duplicateProject,
  finishProject,
  renameProject,
  reopenProject,
} from '@storage/projects';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

type OpenDialog =
  | {kind: 'add' | 'sort'}
  | {kind: 'options' | 'rename'; project: Project}
  | {kind: 'delete'; projects: Project[]};

/** Which dialog of My Projects is open, and what their buttons do. */
export function useProjectDialogs(onDeleted: () => void) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const {newId} = useServices();
  const attempt = useAttempt();
  const notify = useNotify();
  const [open, show] = useState<OpenDialog | null>(null);

  function closeAnd(change: () => void) {
    show(null);
    void attempt(change);
  }

  return {
    open,
    show,
    close: () => show(null),
    editDetails: ({id}: Project) => navigation.navigate('ProjectDetails', {projectId: id}),
    rename: ({id}: Project, name: string) => closeAnd(() => renameProject(store, id, name)),
    duplicate: ({id}: Project) =>
      closeAnd(() => {
        const copy = duplicateProject(store, id, newId());
        if (copy) notify(t('projects.duplicated', {name: copy.name}));
      }),
    finish: ({id, name}: Project) =>
      closeAnd(() => {
        finishProject(store, id);
        notify(t('projects.finished', {name}));
      }),
    reopen: ({id, name}: Project) =>
      closeAnd(() => {
        reopenProject(store, id);
        notify(t('projects.reopened', {name}));
      }),
    remove: (projects: Project[]) =>
      closeAnd(() => {
        for (const {id} of projects) deleteProject(store, id);
        onDeleted();
      }),
  };
}
