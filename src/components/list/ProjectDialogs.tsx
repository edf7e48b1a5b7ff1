import {Chip, ConfirmDialog, MenuDialog} from '@components/common';
import type {useMyProjects} from '@hooks/projects/useMyProjects';
import {PROJECT_SORTS} from '@utils/projectOrder';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {RenameDialog} from './RenameDialog';

type Props = Pick<ReturnType<typeof useMyProjects>, 'dialogs' | 'starts' | 'order' | 'sort'>;

export function ProjectDialogs({dialogs, starts, order, sort}: Props) {
  const {t} = useTranslation();
  const {open, close} = dialogs;

  switch (open?.kind) {
    case undefined:
      return null;
    case 'add':
      return <MenuDialog title={t('projects.add')} items={starts} onClose={close} />;
    case 'sort':
      return (
        <MenuDialog
          title={t('projects.sort.title')}
          items={PROJECT_SORTS.map(by => ({
            label: t(`projects.sort.by.${by}`),
            selected: by === order.by,
            onPress: () => sort({by}),
          }))}
          onClose={close}>
          <Chip
            label={t('projects.sort.reversed')}
            selected={order.reversed}
            onPress={() => sort({reversed: !order.reversed})}
          />
        </MenuDialog>
      );
    case 'options': {
      const {project} = open;
      const items = [
        {
          label: t('projects.rename'),
          icon: Pencil,
          onPress: () => dialogs.show({kind: 'rename', project}),
        },
        {
          label: t('projects.details.title'),
          icon: NotebookPen,
          onPress: () => dialogs.editDetails(project),
        },
        {label: t('projects.duplicate'), icon: Copy, onPress: () => dialogs.duplicate(project)},
        project.state === 'finished'
          ? {label: t('projects.reopen'), icon: RotateCcw, onPress: () => dialogs.reopen(project)}
          : {
              label: t('projects.finish'),
              icon: CircleCheck,
              onPress: () => dialogs.finish(project),
            },
        {
          label: t('common.delete'),
          icon: Trash,
          danger: true,
          onPress: () => dialogs.show({kind: 'delete', projects: [project]}),
        },
      ];
      return <MenuDialog title={project.name} items={items} onClose={close} />;
    }
    case 'rename':
      return (
        <RenameDialog
          name={open.project.name}
          onRename={name => dialogs.rename(open.project, name)}
          onClose={close}
        />
      );
    case 'delete': {
      const doomed = {count: open.projects.length, name: open.projects[0]?.name ?? ''};
      return (
        <ConfirmDialog
          title={t('projects.deleteTitle', doomed)}
          message={t('projects.deleteMessage', doomed)}
          confirm={{
            label: t('common.delete'),
            tone: 'danger',
            onPress: () => dialogs.remove(open.projects),
          }}
          onClose={close}
        />
      );
    }
  }
}
