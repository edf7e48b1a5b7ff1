import type {FastifyBaseLogger} from 'fastify';
import PgBoss from 'pg-boss';
import type {Database, Queryable} from '../database/connection';

/** A notification here names a queue that has a new job. */
export const JOBS_CHANNEL = 'loopling_jobs';

const executor = ({$client}: Queryable): PgBoss.Db => ({
  executeSql: (text, values) => $client.query(text, values),
});

export type Queue = Awaited<ReturnType<typeof openQueue>>;

/** A job is the id of a row that says what to do. It is delivered at least once. */
export async function openQueue(db: Database, names: string[], log: FastifyBaseLogger) {
  const boss = new PgBoss({db: executor(db), schedule: false, maintenanceIntervalSeconds: 10});
  boss.on('error', err => log.error({err}, 'The job queue failed'));
  await boss.start();
  for (const name of names) {
    await boss.createQueue(name, {name, expireInSeconds: 30, retryLimit: 3});
  }

  return {
    /** The job and its notification take effect when the transaction commits. */
    async add(tx: Queryable, name: string, id: string) {
      await boss.send(name, {id}, {db: executor(tx)});
      await tx.$client.query('select pg_notify($1, $2)', [JOBS_CHANNEL, name]);
    },

    /**
     * False if there was no job. One that throws expires and comes again. `boss.work` is not used:
     * it leaves its own writes unawaited, so a database restart would end the process.
     */
    async runNext(name: string, run: (id: string) => Promise<void>) {
      const [job] = await boss.fetch<{id: string}>(name);
      if (!job) return false;
      await run(job.data.id);
      await boss.deleteJob(name, job.id);
      return true;
    },

    close: () => boss.stop({graceful: false}),
  };
}
