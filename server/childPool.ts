import {createRequire} from 'node:module';
import {pathToFileURL} from 'node:url';
import {Tinypool} from 'tinypool';

export const LOAD_TYPESCRIPT = `--import=${pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href}`;

/**
 * Runs a module's tasks one at a time in a child process, so that the API goes on answering.
 * The child starts on first use, and gives its memory back after `idleMs`.
 */
export const childPool = (module: URL, idleMs: number) =>
  new Tinypool({
    filename: module.href,
    runtime: 'child_process',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: idleMs,
    env: {},
    execArgv: [LOAD_TYPESCRIPT],
  });
