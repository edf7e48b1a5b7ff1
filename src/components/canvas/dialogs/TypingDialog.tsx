import {ConfirmDialog, UnsavedDialog} from '@components/common';
import {useState, type ComponentProps} from 'react';

/** A dialog that asks before it drops what was typed. */
export function TypingDialog({
  unsaved,
  onClose,
  ...dialog
}: ComponentProps<typeof ConfirmDialog> & {unsaved: boolean}) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ConfirmDialog {...dialog} onClose={unsaved ? () => setAsking(true) : onClose} />
      {asking && <UnsavedDialog onLeave={onClose} onStay={() => setAsking(false)} />}
    </>
  );
}
