import {useTranslation} from 'react-i18next';
import type {Action} from '../PillButton';
import {Dialog, type DialogProps} from './Dialog';

interface Props extends Omit<DialogProps, 'actions'> {
  confirm: Action;
  cancelLabel?: string;
}

export function ConfirmDialog({confirm, cancelLabel, ...dialog}: Props) {
  const {t} = useTranslation();
  const cancel: Action = {
    label: cancelLabel ?? t('common.cancel'),
    onPress: dialog.onClose,
    // A pink Cancel would look just like the red button beside it.
    tone: confirm.tone === 'danger' ? 'surface' : 'soft',
  };
  return <Dialog {...dialog} actions={[cancel, confirm]} />;
}
