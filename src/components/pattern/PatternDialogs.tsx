import {Choices, ConfirmDialog, Dialog} from '@components/common';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

interface DeleteProps {
  /** Of the first pattern. */
  title: string;
  count: number;
  projects: number;
  onDelete(withProjects: boolean): void;
  onClose(): void;
}

export function DeletePatternsDialog({title, count, projects, onDelete, onClose}: DeleteProps) {
  const {t} = useTranslation();
  const shared = {title: t('patterns.delete.title', {title, count}), onClose};
  if (projects === 0)
    return (
      <ConfirmDialog
        {...shared}
        message={t('patterns.delete.final')}
        confirm={{label: t('common.delete'), tone: 'danger', onPress: () => onDelete(false)}}
      />
    );
  return (
    <Dialog
      {...shared}
      message={t('patterns.delete.used', {count: projects})}
      actions={[
        {label: t('common.cancel'), tone: 'surface', onPress: onClose},
        {
          label: t('patterns.delete.withProjects', {count}),
          tone: 'danger',
          onPress: () => onDelete(true),
        },
        {
          label: t('patterns.delete.alone', {count}),
          tone: 'danger',
          onPress: () => onDelete(false),
        },
      ]}
    />
  );
}

interface SizeProps {
  sizes: string[];
  /** The size that is on screen. */
  shown: number | null;
  onPick(size: number): void;
  onClose(): void;
}

export function SizeDialog({sizes, shown, onPick, onClose}: SizeProps) {
  const {t} = useTranslation();
  const [size, setSize] = useState(shown);
  return (
    <ConfirmDialog
      title={t('patterns.detail.pickSize')}
      message={t('patterns.detail.pickSizeMessage')}
      confirm={{
        label: t('patterns.detail.startInSize'),
        disabled: size === null,
        onPress: () => onPick(size ?? 0),
      }}
      onClose={onClose}>
      <Choices
        label={t('patterns.field.sizes')}
        options={sizes.map((label, value) => ({value, label}))}
        value={size}
        onChange={setSize}
      />
    </ConfirmDialog>
  );
}
