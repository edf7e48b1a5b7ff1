import {ERROR_CODES} from '@loopling/contract';
import {expect, test} from 'vitest';
import {newMediaKey} from '../media/keys';
import {everythingHeld, member, serverForFile} from './fixtures';
import {operationsOf} from './operations';

// With no worker, no address that these tests send is ever fetched.
const server = await serverForFile({workers: 0});
const operations = await operationsOf(server, newMediaKey());

const shown = ({path, body}) =>
  `${path.slice(0, 80)} ${(Buffer.isBuffer(body) ? `${body}` : JSON.stringify(body))?.slice(0, 900)}`;

test.each(operations.filter(({bad}) => bad.length > 0))(
  '$name refuses bad input with a code, and changes nothing',
  async ({method, bad}) => {
    const {token} = await member(server);
    const before = await everythingHeld(server);
    for (const request of bad) {
      const {status, body} = await server.call(method, request.path, {...request, token});
      expect(String(status), shown(request)).toMatch(/^4(?!01|29)/);
      if (method !== 'HEAD') expect(ERROR_CODES, shown(request)).toContain(body.code);
    }
    expect(await everythingHeld(server)).toEqual(before);
  },
);

test.each(operations)(
  '$name takes awkward input without a fault',
  async ({method, sound, awkward}) => {
    const {token} = await member(server);
    for (const request of [...awkward, ...sound]) {
      const {status} = await server.call(method, request.path, {...request, token});
      expect(status, shown(request)).toBeLessThan(500);
      // Otherwise the next request would only replay this one.
      if (status === 200) await server.sql('delete from conversions; delete from records');
    }
  },
);
