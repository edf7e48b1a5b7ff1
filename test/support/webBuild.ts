import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';
import sirv from 'sirv';

/** Exports the dev entry for the browser. `KEEP_BUILD=1` reuses the last export. */
export function exportWebBuild() {
  if (process.env.KEEP_BUILD) return;
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'export', '--platform', 'web', '--output-dir', 'dist', 'dev/app'],
    {
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

export async function serveWebBuild() {
  const host = createServer(sirv('dev/app/dist', {single: true, dev: true})).listen(0, '127.0.0.1');
  await once(host, 'listening');
  return {
    url: `http://127.0.0.1:${host.address().port}`,
    close() {
      host.close();
      host.closeAllConnections();
    },
  };
}

/** Tells the dev entry where the server is, and anything else in `dev/app/setup.ts`. */
export const setUpApp = (context, setup) =>
  context.addInitScript(given => {
    globalThis.looplingSetup = {...globalThis.looplingSetup, ...given};
  }, setup);
