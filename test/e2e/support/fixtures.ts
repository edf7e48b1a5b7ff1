import {test as base, expect} from '@playwright/test';
import {startTestServer} from '../../support/server';
import {serveWebBuild, setUpApp} from '../../support/webBuild';

export {expect};

/** The real server and database, and the exported app. An uncaught error in a page fails the test. */
export const test = base.extend({
  serverOptions: [{}, {scope: 'worker', option: true}],
  server: [
    async ({serverOptions}, provide) => {
      const server = await startTestServer(serverOptions);
      await provide(server);
      await server.close();
    },
    {scope: 'worker'},
  ],
  site: [
    async ({browserName: _}, provide) => {
      const site = await serveWebBuild();
      await provide(site);
      site.close();
    },
    {scope: 'worker'},
  ],
  baseURL: ({site}, provide) => provide(site.url),
  adopt: async ({server}, provide) => {
    const uncaught = [];
    await provide(async context => {
      context.on('weberror', failure => uncaught.push(failure.error().stack));
      await setUpApp(context, {apiUrl: server.url});
      return context;
    });
    expect(uncaught).toEqual([]);
  },
  context: async ({context, adopt}, provide) => provide(await adopt(context)),
  /** A second device, with storage of its own. */
  otherPage: async ({browser, adopt}, provide) => {
    const context = await adopt(await browser.newContext());
    await provide(await context.newPage());
    await context.close();
  },
});
