import {once} from 'node:events';
import {createServer} from 'node:http';
import {gzipSync} from 'node:zlib';
import sharp from 'sharp';
import {afterAll, describe, expect, it} from 'vitest';
import {BALL_PATTERN, makePdf} from '../../../test/support/pdf';
import {createConverter} from '../converter';
import {failureOf, folder, stepLinesOf} from '../test/scratch';

const STEP_LINES = BALL_PATTERN.slice(5);
const html = `<h1>Pocket Ball</h1><p>${STEP_LINES.join('<br>')}</p>`;
const pdf = await makePdf([BALL_PATTERN]);
const photo = await sharp({create: {width: 600, height: 400, channels: 3, background: 'teal'}})
  .jpeg()
  .toBuffer();

const sends =
  (type, body, headers = {}) =>
  reply =>
    reply.writeHead(200, {'content-type': type, ...headers}).end(body);
const redirects = to => reply => reply.writeHead(302, {location: to}).end();
const pictured = address =>
  sends('text/html', `<meta property="og:image" content="${address}">${html}`);

async function serve(host, routes) {
  const server = createServer(({url}, reply) => routes[url]?.(reply) ?? reply.writeHead(404).end());
  const site = {connections: 0};
  server.on('connection', () => site.connections++);
  await once(server.listen(0, host), 'listening');
  afterAll(() => server.close().closeAllConnections());
  return Object.assign(site, {port: server.address().port});
}

// Only Linux answers on a second IPv4 loopback address without being set up for it.
const FORBIDDEN_HOST = process.platform === 'linux' ? '127.0.0.2' : '[::1]';
const forbidden = await serve(FORBIDDEN_HOST.replace(/[[\]]/g, ''), {
  '/': sends('image/jpeg', photo),
});
const forbiddenAddress = `http://${FORBIDDEN_HOST}:${forbidden.port}/`;
const blog = await serve('127.0.0.1', {
  '/page': sends('text/html', html),
  '/pdf': sends('application/octet-stream', pdf),
  '/text': sends('text/plain', BALL_PATTERN.join('\r\n')),
  '/latin': sends(
    'text/html; charset=iso-8859-1',
    Buffer.from(html.replace('Pocket', 'Café'), 'latin1'),
  ),
  '/moved': redirects('/posts/pictured'),
  '/posts/pictured': pictured('ball.jpg'),
  '/posts/ball.jpg': sends('image/jpeg', photo),
  '/private-picture': pictured(forbiddenAddress),
  '/to-private': redirects(forbiddenAddress),
  '/to-file': redirects(`file://${folder}/download`),
  '/loop': redirects('/loop'),
  '/story': sends('text/html', '<p>I love to crochet on rainy days.</p>'),
  '/members': reply => reply.writeHead(403).end(),
  '/long': sends('text/html', ' '.repeat(6 * 1024 ** 2)),
  '/packed': sends('text/html', gzipSync(Buffer.alloc(25 * 1024 ** 2)), {
    'content-encoding': 'gzip',
  }),
  '/slow': reply => reply.writeHead(200).write('<p>'),
});

const converter = createConverter({allowedAddresses: ['127.0.0.1']});
afterAll(converter.close);
const at = path => `http://127.0.0.1:${blog.port}${path}`;
const convert = (address, using = converter) => using.convert({input: 'web', address}, {folder});

describe('a web address', () => {
  it.each(['/page', '/pdf', '/text'])(
    'gives the same steps from %s, with spaces around it',
    async path => {
      expect(stepLinesOf(await convert(` ${at(path)}\n`))).toEqual(STEP_LINES);
    },
  );

  it("is read in its server's character set", async () => {
    expect((await convert(at('/latin'))).pattern.title).toBe('Café Ball');
  });

  it('has its lead image as the cover, found from where a redirect ended', async () => {
    const {cover} = await (await convert(at('/moved'))).drawPictures();
    expect(await sharp(cover).metadata()).toMatchObject({format: 'webp', width: 600});
  });

  it.each([
    ['/story', 'no_steps'],
    ['/missing', 'address_unreachable'],
    ['/loop', 'address_unreachable'],
    ['/members', 'address_refused'],
    ['/to-file', 'address_invalid'],
    ['/long', 'page_too_large'],
    ['/packed', 'page_too_large'],
  ])('fails at %s with %s', async (path, failure) => {
    expect(await failureOf(convert(at(path)))).toBe(failure);
  });

  it('gives up on a reply that never ends', async () => {
    const hasty = createConverter({allowedAddresses: ['127.0.0.1'], downloadTimeMs: 200});
    expect(await failureOf(convert(at('/slow'), hasty))).toBe('timed_out');
  });

  it.each(['', 'a pocket ball', 'ftp://127.0.0.1/ball', 'data:text/plain,Row 1'])(
    'refuses "%s"',
    async address => {
      expect(await failureOf(convert(address))).toBe('address_invalid');
    },
  );
});

describe('a private address', () => {
  it.each(['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]'])(
    'is refused by default as %s',
    async host => {
      const before = blog.connections;
      for (const scheme of ['http', 'https']) {
        const attempt = convert(`${scheme}://${host}:${blog.port}/page`, createConverter());
        expect(await failureOf(attempt)).toBe('address_private');
      }
      expect(blog.connections).toBe(before);
    },
  );

  it('is reached neither by a redirect nor as a lead image', async () => {
    expect(await failureOf(convert(at('/to-private')))).toBe('address_private');
    expect((await (await convert(at('/private-picture'))).drawPictures()).cover).toBeNull();
    expect(forbidden.connections).toBe(0);
  });
});
