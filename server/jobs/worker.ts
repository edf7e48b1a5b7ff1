import {EventEmitter, once, setMaxListeners} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Context} from '../context';
import {JOBS_CHANNEL} from './queue';

/** How often a queue is looked at without a notification. */
const POLL_MS = 2_000;

export interface Job {
  queue: string;
  /** `stopping` fires when the process is asked to end. */
  run(context: Context, id: string, stopping: AbortSignal): Promise<void>;
}

/** Upkeep that is safe to run in several processes at once. */
export interface Chore {
  everyMs: number;
  run(context: Context): Promise<void>;
}

/** Runs the chores, and `concurrency` jobs at a time from each queue, until it is closed. */
export function startWorker(context: Context, jobs: Job[], chores: Chore[], concurrency: number) {
  const {db, queue, log} = context;
  const stop = new AbortController();
  const {signal} = stop;
  const arrivals = new EventEmitter();
  setMaxListeners(0, signal, arrivals);

  const pause = (ms: number, until = signal) => sleep(ms, null, {signal: until}).catch(() => {});

  async function repeat(step: () => Promise<unknown>, restMs: number) {
    while (!signal.aborted) {
      await step().catch((err: unknown) => {
        if (!signal.aborted) log.error({err}, 'Background work failed');
      });
      await pause(restMs);
    }
  }

  async function listen() {
    const client = await db.$client.connect();
    try {
      client.on('notification', ({payload = ''}) => arrivals.emit(payload));
      await client.query(`listen ${JOBS_CHANNEL}`);
      await once(client, 'end', {signal});
    } finally {
      client.release(true);
    }
  }

  async function serve(job: Job) {
    while (!signal.aborted) {
      // Listening starts before the look, so that a job which arrives during it is not slept through.
      const arrival = new AbortController();
      const wake = () => arrival.abort();
      arrivals.once(job.queue, wake);
      try {
        const ran = await queue.runNext(job.queue, id => job.run(context, id, signal));
        if (!ran) await pause(POLL_MS, arrival.signal);
      } finally {
        arrivals.off(job.queue, wake);
      }
    }
  }

  const slots = jobs.flatMap(job => Array<Job>(concurrency).fill(job));
  const loops = [
    ...chores.map(chore => repeat(() => chore.run(context), chore.everyMs)),
    ...slots.map(job => repeat(() => serve(job), POLL_MS)),
    slots.length > 0 && repeat(listen, POLL_MS),
  ];

  return {
    async close() {
      stop.abort();
      for (const job of jobs) arrivals.emit(job.queue);
      await Promise.all(loops);
    },
  };
}
