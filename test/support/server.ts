import {startServer, type Mail, type Parts, type Settings} from '@loopling/server';
import {createConverter} from '@loopling/server/extraction';
import {instantReceipts} from '../../dev/instantPurchases';
import {GENEROUS_RATES} from '../../dev/server/rates';
import {apiClient} from './apiClient';
import {fixedRecogniser} from './recogniser';
import {createStorage} from './storage';

interface Options extends Partial<Parts>, Pick<Settings, 'rates' | 'trustedProxies'> {
  port?: number;
  host?: string;
  /** Jobs run at a time. */
  workers?: number;
  /** Another server's database and folder, to share in place of new ones. */
  storage?: Pick<Settings, 'databaseUrl' | 'mediaDir'>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server and worker, on a database and a folder that are removed when it closes. */
export async function startTestServer(options: Options = {}) {
  const {
    port = 0,
    host = '127.0.0.1',
    workers = 1,
    rates,
    trustedProxies,
    storage,
    ...parts
  } = options;
  const own = storage ? null : await createStorage();
  const {databaseUrl, mediaDir} = storage ?? own!;
  const outbox: Mail[] = [];
  const logs: string[] = [];

  const server = await startServer(
    {
      databaseUrl,
      mediaDir,
      listen: {host, port},
      workers,
      rates: {...GENEROUS_RATES, ...rates},
      trustedProxies,
      logStream: {write: line => logs.push(line)},
    },
    {
      mailer: {send: async mail => outbox.push(mail)},
      converter: parts.converter ?? createConverter(),
      recogniser: fixedRecogniser(),
      receipts: instantReceipts,
      ...parts,
    },
  ).catch(async error => {
    await own?.remove();
    throw error;
  });

  return {
    ...apiClient(`http://${host}:${server.port}`, outbox),
    app: server.app,
    context: server.context,
    databaseUrl,
    mediaDir,
    logs,
    sql: async (text: string, values?: unknown[]) =>
      (await server.context.db.$client.query(text, values)).rows,
    async close() {
      await server.close();
      await own?.remove();
    },
  };
}
