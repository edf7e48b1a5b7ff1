import {Banner, ConfirmDialog} from '@components/common';
import {useTranslation} from 'react-i18next';

interface Props {
  kind: 'signOut' | 'erase';
  guest: boolean;
  unsent: number;
  busy: boolean;
  error: string | null;
  onConfirm(): void;
  onClose(): void;
}

export function LeaveDialog({kind, guest, unsent, busy, error, onConfirm, onClose}: Props) {
  const {t} = useTranslation();
  const {title, message, ...confirm} =
    kind === 'erase'
      ? {
          title: t('account.leave.eraseTitle'),
          message: t(guest ? 'account.leave.eraseGuest' : 'account.leave.eraseAccount'),
          label: t('common.delete'),
          tone: 'danger' as const,
        }
      : {
          title: t('account.leave.signOutTitle'),
          message:
            unsent > 0
              ? t('account.leave.signOutUnsent', {count: unsent})
              : t('account.leave.signOutMessage'),
          label: t('account.leave.signOut'),
        };
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirm={{...confirm, busy, onPress: onConfirm}}
      onClose={onClose}>
      {error && <Banner kind="error" message={error} />}
    </ConfirmDialog>
  );
}
