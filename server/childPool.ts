import {createRequire} from 'node:module';
import {pathToFileURL} from 'node:url';
import {Tinypool, type Options} from 'tinypool';

export const LOAD_TYPESCRIPT = `--import=${pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href}`;

/**
 * Runs a module's tasks in child processes, so that the API goes on answering. By default there is
 * one, which starts on first use and gives its memory back after `idleTimeout`.
 */
export const childPool = (module: URL, options: Options) =>
  new Tinypool({
    filename: module.href,
    runtime: 'child_process',
    minThreads: 0,
    maxThreads: 1,
    env: {},
    execArgv: [LOAD_TYPESCRIPT],
    ...options,
  });
