import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';

export function UnsavedDialog({onStay, onLeave}: {onStay(): void; onLeave(): void}) {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      cancelLabel={t('common.unsaved.keep')}
      confirm={{label: t('common.unsaved.discard'), tone: 'danger', onPress: onLeave}}
      onClose={onStay}
    />
  );
}
