import {useDeferredValue, type ReactNode} from 'react';

/**
 * Lets the number be drawn first, so that a slow phone still answers a tap at once; the rest follows
 * straight after. When `scene` changes, as with a new step, everything is drawn together.
 */
export function AfterTheCount(props: {scene?: string; children: ReactNode}) {
  const earlier = useDeferredValue(props);
  return (earlier.scene === props.scene ? earlier : props).children;
}
