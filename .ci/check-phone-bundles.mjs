// Exports the production entry for both phones, and proves that no stand-in is in either bundle.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';

const PLATFORMS = ['ios', 'android'];

execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', ...PLATFORMS.flatMap(platform => ['--platform', platform])],
  {
    env: {...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com'},
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

for (const platform of PLATFORMS) {
  const bundle = `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}`;
  const ours = readJson(`${bundle}.map`).sources.filter(source => !source.includes('node_modules'));
  assert.match(bundle, /\.hbc$/, 'The bundle is not Hermes bytecode.');
  assert(ours.includes('/App.tsx'), 'The source map does not list the app.');
  assert.deepEqual(
    ours.filter(source => /\/(dev|test)\/|\.test\.|^\/(server|backoffice)\//.test(source)),
    [],
  );
  const megabytes = (statSync(bundle).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of bytecode, ${ours.length} source files, none from dev/ or test/`,
  );
}
