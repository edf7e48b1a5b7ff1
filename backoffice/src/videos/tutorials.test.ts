import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {screenVideo} from '@loopling/server/videos';
import {expect, onTestFinished, test} from 'vitest';
import {checkTwins} from '../catalogue/checks/twins';
import {CONTENT} from '../catalogue/folders';
import {readTechniques} from './techniques';
import {swatchPath} from './tutorialFile';
import {checkTutorial, prepareTutorial} from './tutorials';

const {library} = readTechniques(CONTENT);

const RIB = `---
craft: knit
topic: Ribs
multiple: {of: 4, plus: 2}
colours: {A: '#88aa88'}
---
# Double rib
For cuffs.
## Swatch
Cast on 10 sts.
Row 1 (RS): K2, *p2, k2; rep from * to end. (10 sts)
Row 2: P2, *k2, p2; rep from * to end. (10 sts)
Bind off.
`;

function publish(texts, {drawn = true, clips = library} = {}) {
  const content = mkdtempSync(join(tmpdir(), 'content-'));
  onTestFinished(() => rmSync(content, {recursive: true}));
  for (const folder of ['tutorials/knit', 'swatches'])
    mkdirSync(join(content, folder), {recursive: true});
  return Object.keys(texts).map(id => {
    const path = join(content, `tutorials/knit/${id}.md`);
    writeFileSync(path, texts[id]);
    const {file} = checkTutorial(path);
    if (file && drawn) writeFileSync(swatchPath(file), '');
    const {entry, problems} = prepareTutorial(path, clips);
    if (!entry) throw new Error(problems.join('\n'));
    return entry;
  });
}

test('a tutorial is published as the video of its rows, with its swatch and its multiple', () => {
  const [{item, files}] = publish({'stitch-rib': RIB});
  const video = screenVideo(item.body, library);
  expect(video).toMatchObject({
    id: 'stitch-rib',
    kind: 'stitch-pattern',
    summary: 'For cuffs.',
    premium: false,
    imageUrl: expect.stringContaining(Object.keys(files).join()),
    instructions: {notes: 'For another width, cast on a multiple of 4 stitches, plus 2.'},
    chapters: ['Cast on', 'Row 1', 'Row 2', 'Bind off'].map(label => ({label})),
  });
});

test.each([
  ['plus: 2', 'plus: 1', /:4: The swatch starts with 10, which is not a multiple of 4, plus 1/],
  ['topic: Ribs', 'topic: Edges', /:3: .* must begin "skill-"/],
  ['For cuffs.\n', '', /:7: Under the title/],
  ['K2, *p2', 'K2, *yo, p2', /:11: The row makes 12 stitches, but says 10/],
  ['P2, *k2', 'P1, drop 1 st, yo, *k2', /a stitch that no clip shows/],
])('changing %j to %j is refused, with the cause', (right, wrong, problem) => {
  expect(() => publish({'stitch-rib': RIB.replace(right, wrong)})).toThrow(problem);
});

test('a tutorial needs its swatch and all its clips', () => {
  expect(() => publish({'stitch-rib': RIB}, {drawn: false})).toThrow('render swatches');
  const clips = new Map([...library].filter(([id]) => id !== 'p'));
  expect(() => publish({'stitch-rib': RIB}, {clips})).toThrow('The clip "p" is not rendered.');
});

test('the same rows cannot be published under a second name', () => {
  const renamed = RIB.replace('Double rib', 'Cuff rib');
  const entries = publish({'stitch-rib': RIB, 'stitch-cuff': renamed});
  expect([...checkTwins(entries.map(({identity}) => identity))].join()).toContain(
    'the same rows as',
  );
});
