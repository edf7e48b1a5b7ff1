import {Choices, ConfirmDialog, Dialog, MenuDialog} from '@components/common';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

interface DeleteProps {
  /** Of the first pattern. */
  title: string;
  count: number;
  /** Library patterns, which can only be unsaved. They are not in `count`. */
  saved: number;
  projects: number;
  onDelete(withProjects: boolean): void;
  onClose(): void;
}

export function DeletePatternsDialog({
  title,
  count,
  saved,
  projects,
  onDelete,
  onClose,
}: DeleteProps) {
  const {t} = useTranslation();
  const shared = {title: t('patterns.delete.title', {title, count}), onClose};
  const andUnsaved = saved > 0 ? ` ${t('library.unsave.also', {count: saved})}` : '';
  if (count === 0)
    return (
      <ConfirmDialog
        title={t('library.unsave.title', {title, count: saved})}
        message={t('library.unsave.message')}
        confirm={{label: t('library.unsave.action'), onPress: () => onDelete(false)}}
        onClose={onClose}
      />
    );
  if (projects === 0)
    return (
      <ConfirmDialog
        {...shared}
        message={t('patterns.delete.final') + andUnsaved}
        confirm={{label: t('common.delete'), tone: 'danger', onPress: () => onDelete(false)}}
      />
    );
  return (
    <Dialog
      {...shared}
      message={t('patterns.delete.used', {count: projects}) + andUnsaved}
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

interface PrintProps {
  onPick(way: 'print' | 'share'): void;
  onClose(): void;
}

export function PrintDialog({onPick, onClose}: PrintProps) {
  const {t} = useTranslation();
  return (
    <MenuDialog
      title={t('library.print.title')}
      items={[
        {label: t('library.print.print'), icon: Printer, onPress: () => onPick('print')},
        {label: t('library.print.share'), icon: Share, onPress: () => onPick('share')},
      ]}
      onClose={onClose}
    />
  );
}
