import {mkdir} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import {resolve} from 'node:path';
import type {Context, Parts} from './context';
import {connect} from './database/connection';
import {applyMigrations, withSchemaLock} from './database/migrate';
import {CHORES, JOBS, ROUTES} from './features';
import {createApp, serveApi, type HttpSettings} from './http/app';
import {openQueue} from './jobs/queue';
import {startWorker} from './jobs/worker';
import {refuseEveryReceipt} from './premium/receipts';

export interface Settings extends HttpSettings {
  databaseUrl: string;
  mediaDir: string;
  /** Null for a process that serves no requests. Port 0 takes a free one. */
  listen: {host: string; port: number} | null;
  /** Jobs run at a time; 0 for a process that only serves requests. */
  workers: number;
}

/** Migrates the database, then serves requests, runs jobs, or both. */
export async function startServer(settings: Settings, parts: Parts) {
  const app = createApp(settings);
  const db = connect(settings.databaseUrl);
  const opened: {close(): Promise<unknown>}[] = [
    {close: () => db.$client.end()},
    parts.converter,
    parts.recogniser,
  ];
  const close = async () => {
    while (opened.length > 0) await opened.pop()!.close();
  };

  try {
    const mediaDir = resolve(settings.mediaDir);
    await mkdir(mediaDir, {recursive: true});
    const queueNames = JOBS.map(job => job.queue);
    const queue = await withSchemaLock(db, async () => {
      await applyMigrations(db);
      return openQueue(db, queueNames, app.log);
    });
    const context: Context = {
      clock: Date.now,
      receipts: refuseEveryReceipt,
      ...parts,
      db,
      queue,
      mediaDir,
      log: app.log,
    };
    opened.push(queue, startWorker(context, JOBS, CHORES, settings.workers), app);

    if (settings.listen) {
      await serveApi(app, context, ROUTES, settings);
      await app.listen(settings.listen);
    }
    return {app, context, port: (app.server.address() as AddressInfo | null)?.port, close};
  } catch (error) {
    await close();
    throw error;
  }
}
