import {cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {courseSchema, lessonSchema} from '@loopling/contract';
import {expect, onTestFinished, test} from 'vitest';
import {buildCatalogue} from '../catalogue/build';
import {CONTENT} from '../catalogue/folders';
import {readPatternFile} from '../catalogue/patternFile';
import {checkCourses} from './check';

const CLOTH = 'patterns/home/first-cloth.md';
const WHALE = 'patterns/amigurumi/first-whale.md';
const COURSE = 'courses/first-crochet';

const {items, files, library} = await buildCatalogue(
  CONTENT,
  [CLOTH, WHALE].map(path => join(CONTENT, path)),
);
const bodiesOf = wanted => items.filter(({kind}) => kind === wanted).map(({body}) => body);
const lessons = bodiesOf('lessons').map(body => lessonSchema.parse(body));

test('a course is published with its project, and ends in the whole video of it', () => {
  const courses = bodiesOf('courses').map(body => courseSchema.parse(body));
  expect(courses.map(({id}) => id)).toEqual(['first-crochet', 'crochet-in-the-round']);
  expect(courses.flatMap(({lessonIds}) => lessonIds)).toEqual(lessons.map(({id}) => id));
  expect(lessons.at(-1)).toMatchObject({videoId: 'first-whale--whole', patternId: 'first-whale'});
  for (const {result} of lessons)
    expect(Object.keys(files)).toContain(result.imageUrl.split('/')[2]);
  const videoIds = bodiesOf('videos').map(({id}) => id);
  for (const {videoId} of lessons.filter(({practice}) => practice))
    expect(videoIds).toContain(videoId);
});

test("a premium course has its first lesson free, and its other lessons' own videos locked", () => {
  const free = lessons.filter(({premium, courseId}) => !premium && courseId !== 'first-crochet');
  expect(free.map(({id}) => id)).toEqual(['round-magic-ring']);
  expect(bodiesOf('videos')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({id: 'lesson-round-magic-ring', premium: false}),
      expect.objectContaining({id: 'lesson-round-sides', premium: true}),
    ]),
  );
});

function problemsAfter(path, from, to) {
  const content = mkdtempSync(join(tmpdir(), 'content-'));
  onTestFinished(() => rmSync(content, {recursive: true}));
  for (const part of [COURSE, CLOTH, 'results'])
    cpSync(join(CONTENT, part), join(content, part), {recursive: true});
  writeFileSync(join(content, path), readFileSync(join(content, path), 'utf8').replace(from, to));
  return checkCourses(
    content,
    id => (id === 'first-cloth' ? readPatternFile(join(content, CLOTH)) : undefined),
    library,
  ).problems;
}

test.each([
  [
    'a practice before its technique',
    `${COURSE}/course.yaml`,
    /(crochet-turning)(\s+- )(crochet-straight-edges)/,
    '$3$2$1',
    /straight-edges.md:\d+: This step uses "Turning your crochet"/,
  ],
  [
    'a project with a stitch never taught',
    CLOTH,
    '12-24: Ch 1, sc',
    '12-24: Ch 1, hdc',
    /first-cloth.md:\d+: This step uses "Half double crochet"/,
  ],
  [
    'a practice that does not add up',
    `${COURSE}/crochet-turning.md`,
    'Ch 11.',
    'Ch 14.',
    /crochet-turning.md:\d+: The row makes 13 stitches, but says 10/,
  ],
  [
    'a stale picture',
    `${COURSE}/crochet-chain.md`,
    'Ch 15.',
    'Ch 16.',
    /chain.md:3: Its picture is missing or stale/,
  ],
  [
    'a clip that there is not',
    `${COURSE}/crochet-chain.md`,
    '[ch]',
    '[ch, plait]',
    /chain.md:2: The clip "plait"/,
  ],
  [
    'a lesson that there is not',
    `${COURSE}/course.yaml`,
    'crochet-reading',
    'crochet-riding',
    /course.yaml:\d+: This lesson has no file/,
  ],
  [
    'a premium project in a free course',
    CLOTH,
    'level:',
    'premium: true\nlevel:',
    /The project must be open/,
  ],
])('the check finds %s', (_, path, from, to, problem) => {
  expect(problemsAfter(path, from, to)[0]).toMatch(problem);
});
