import {createRequire} from 'node:module';
import {pathToFileURL} from 'node:url';
import type {Subject} from '@loopling/render/pictures';
import Tinypool from 'tinypool';

const IDLE_MS = 30_000;

/** Draws in a child process, so that the API goes on answering and gets the memory back. */
export function createCloseUps() {
  const underWay = new Map<string, Promise<void>>();
  const pool = new Tinypool({
    filename: new URL('./closeUpWorker.ts', import.meta.url).href,
    runtime: 'child_process',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    execArgv: [`--import=${pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href}`],
  });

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
