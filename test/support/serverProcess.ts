import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

/** Runs the production entry as a process of its own, with only the given settings. */
export function spawnServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: {PATH: process.env.PATH, PORT: '0', ...settings},
    // A group of its own, so that a kill takes its converter too.
    detached: true,
  });
  const output: string[] = [];
  const exited = once(child, 'close').then(([code]) => code as number | null);
  child.stderr.on('data', text => output.push(String(text)));

  const url = new Promise<string>(resolve => {
    createInterface(child.stdout).on('line', line => {
      output.push(line);
      if (line.includes('Loopling is ready')) resolve(`http://127.0.0.1:${JSON.parse(line).port}`);
    });
  });
  const failed = () => Promise.reject(new Error(`The server ended:\n${output.join('\n')}`));

  return {
    pid: child.pid!,
    exited,
    output: () => output.join('\n'),
    ready: () => Promise.race([url, exited.then(failed)]),
    stop() {
      child.kill('SIGTERM');
      return exited;
    },
    async kill() {
      if (child.exitCode === null && child.signalCode === null)
        process.kill(-child.pid!, 'SIGKILL');
      await exited;
    },
  };
}

/** Settings for a process that is never asked to send mail. */
export const settingsFor = ({databaseUrl, mediaDir}: {databaseUrl: string; mediaDir: string}) => ({
  DATABASE_URL: databaseUrl,
  MEDIA_DIR: mediaDir,
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Loopling <hello@loopling.test>',
});
