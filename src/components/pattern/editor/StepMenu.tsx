import {AppText, MenuDialog, type MenuItem} from '@components/common';
import type {Edit} from '@utils/pattern/editing';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Hash from 'lucide-react-native/icons/hash';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';

interface Props {
  stepIndex: number;
  stepCount: number;
  onEdit(edit: Edit): void;
  onSettings(): void;
  onClose(): void;
}

export function StepMenu({stepIndex, stepCount, onEdit, onSettings, onClose}: Props) {
  const {t} = useTranslation();
  const hasNext = stepIndex < stepCount - 1;
  const changes = [
    {kind: 'moveUp', icon: ArrowUp, possible: stepIndex > 0},
    {kind: 'moveDown', icon: ArrowDown, possible: hasNext},
    {kind: 'join', icon: Merge, possible: hasNext},
    {kind: 'addBelow', icon: Plus, possible: true},
    {kind: 'delete', icon: Trash, possible: stepCount > 1},
  ] as const;

  const items: MenuItem[] = [
    {
      label: t('patterns.edit.menu.text'),
      icon: Pencil,
      onPress: () => onEdit({kind: 'open', place: {kind: 'step', stepIndex}}),
    },
    {label: t('patterns.edit.menu.settings'), icon: Hash, onPress: onSettings},
    ...changes
      .filter(({possible}) => possible)
      .map(({kind, icon}) => ({
        label: t(`patterns.edit.menu.${kind}`),
        icon,
        danger: kind === 'delete',
        onPress: () => onEdit({kind, stepIndex}),
      })),
  ];

  return (
    <MenuDialog
      title={t('patterns.step.number', {number: stepIndex + 1})}
      items={items}
      onClose={onClose}>
      <AppText variant="small" colour="muted">
        {t('patterns.edit.menu.splitTip')}
      </AppText>
    </MenuDialog>
  );
}
