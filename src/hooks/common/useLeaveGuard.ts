import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState} from 'react';

/** Holds back any way of leaving a screen with unsaved edits, for `UnsavedDialog` to ask first. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({data}) => {
    if (released.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    question: held && {onStay: () => setHeld(null), onLeave: () => navigation.dispatch(held)},
    /** Call after saving, just before leaving. */
    release() {
      released.current = true;
    },
  };
}
