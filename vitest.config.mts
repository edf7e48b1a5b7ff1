import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vitest/config';

const appSource = fileURLToPath(new URL('./src', import.meta.url));

export default defineConfig({
  // The sync tests run the phone's own storage and services against the real server.
  resolve: {
    alias: [{find: /^@(constants|services|storage|utils)\//, replacement: `${appSource}/$1/`}],
  },
  test: {
    include: ['{packages,server,backoffice,dev,test}/**/*.test.ts'],
    setupFiles: ['test/support/seedProperties.ts'],
    testTimeout: 240_000,
    hookTimeout: 240_000,
  },
});
