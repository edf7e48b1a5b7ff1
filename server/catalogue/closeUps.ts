import type {Subject} from '@loopling/render/pictures';
import {childPool} from '../childPool';

const IDLE_MS = 30_000;

export function createCloseUps() {
  const underWay = new Map<string, Promise<void>>();
  const pool = childPool(new URL('./closeUpWorker.ts', import.meta.url), {idleTimeout: IDLE_MS});

  return {
    /** Requests for the same picture share one drawing. */
    draw(subject: Subject, path: string) {
      const drawing =
        underWay.get(path) ?? pool.run({subject, path}).finally(() => underWay.delete(path));
      underWay.set(path, drawing);
      return drawing;
    },
    close: () => pool.destroy(),
  };
}
