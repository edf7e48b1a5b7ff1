import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {buildCatalogue} from './build';
import {checkCalendar} from './checks/calendar';
import {checkPattern} from './checks/pattern';
import {collectionItems} from './collections';
import {patternItem} from './patternItem';
import {coverName} from './pictures';

const content = mkdtempSync(join(tmpdir(), 'content-'));
mkdirSync(join(content, 'patterns/home'), {recursive: true});
afterAll(() => rmSync(content, {recursive: true}));

const COASTER = `---
kind: coaster
craft: crochet
level: beginner
yarn: {weight: bulky, fibre: cotton}
colours: {A: [sage, '#88aa88']}
tool: {mm: 6}
gauge: {stitches: 10, rows: 10, over: single crochet}
size: '{Coaster span} across'
---
# Plain Coaster
It is round. It is quick.
## Coaster
Rnd 1: 6 sc in a magic ring. (6)
Rnd 2: Inc in each st. (12)
Rnd 3: (Sc, inc) 6 times. (18)
Rnd 4: (2 sc, inc) 6 times. (24)
Rnd 5: (3 sc, inc) 6 times. (30)
Fasten off and weave in the ends.
\`\`\`yaml
parts: [{piece: Coaster, shape: flat}]
\`\`\`
`;

const COWL = `---
kind: cowl
craft: knit
level: beginner
yarn: {weight: bulky, fibre: wool}
colours: {A: [sage, '#88aa88']}
tool: {mm: 6}
gauge: {stitches: 12, rows: 18, over: rib}
sizes: [S, L]
size: '{Cowl girth} around'
---
# Plain Cowl
It is warm. It is quick.
## Cowl
Cast on 72 (84) sts and join in the round.
Rnds 1-36: *K2, p2; rep from * to end.
Bind off.
Weave in the ends.
\`\`\`yaml
parts: [{piece: Cowl, shape: cowl}]
\`\`\`
`;

function checked(text, name = 'plain') {
  const path = join(content, `patterns/home/${name}.md`);
  writeFileSync(path, text);
  return checkPattern(path);
}

test('time, size, yarn and abbreviations follow from the stitches', () => {
  const {file, problems} = checked(COASTER);
  const {body} = patternItem(file);
  expect(problems).toEqual([]);
  // 90 single crochets and one piece.
  expect(body).toMatchObject({
    minutes: 11,
    finishedSize: 'About 10 cm across',
    toolSize: '6 mm (US J-10) hook',
  });
  expect(body.materials[0]).toBe('Yarn A: 8 m or 8 g of bulky cotton in sage');
  expect(body.abbreviations).toContainEqual({term: 'sc', meaning: 'single crochet'});
  expect(body.steps).toMatchObject([{piece: 'Coaster', targetRows: 5, targetStitches: 30}]);
});

test('a set in several colours shares its yarn between them', () => {
  const set = COASTER.replace("'#88aa88']", "'#88aa88'], B: [rose, '#cc8888']")
    .replace('## Coaster', '## Coaster (make 2)\nMake one in A and one in B.')
    .replace('piece: Coaster', 'piece: Coaster, colour: [A, B]');
  expect(patternItem(checked(set).file).body.materials.slice(0, 2)).toEqual([
    'Yarn A: 8 m or 8 g of bulky cotton in sage',
    'Yarn B: 8 m or 8 g of bulky cotton in rose',
  ]);
});

test('a chain of ten or more starts a piece', () => {
  const square = COASTER.replace('span', 'width').replace(
    /Rnd 1[^]*\(30\)/,
    'Ch 11.\nRow 1: Sc in 2nd ch from hook and in each ch across, turn. (10)\nRows 2-10: Ch 1, sc in each st, turn. (10)',
  );
  expect(checked(square).problems).toEqual([]);
});

test('a file saved on Windows is the same pattern, with the same cover', () => {
  const saved = checked(`\uFEFF${COASTER.replaceAll('\n', ' \r\n')}`);
  expect(patternItem(saved.file)).toEqual(patternItem(checked(COASTER).file));
});

test('a new colour makes the cover stale, and a new title does not', () => {
  const coverOf = text => coverName(checked(text).file);
  expect(coverOf(COASTER.replace('#88aa88', '#aa8888'))).not.toBe(coverOf(COASTER));
  expect(coverOf(COASTER.replace('Plain', 'Simple'))).toBe(coverOf(COASTER));
});

test.each([
  ['(18)', '(20)', ':16: The row makes 18 stitches, but says 20.'],
  ['(Sc, inc) 6 times', 'Follow the chart', ':16: The reader cannot follow'],
  ['Rnd 5', 'Rnd 7', ':13: The numbering skips'],
  ['the ends.', 'the ends behind round 9.', ':19: There is no row or round 9'],
  ['Fasten off and weave', 'Weave', ':13: Say how the piece ends'],
  ['Fasten off', 'Stuff it. Fasten off', 'List stuffing among the notions'],
  ['the ends.', 'the ends. Make two pompoms.', 'List a pompom maker among the notions'],
  ['the ends.', 'the ends. Wind a tassel on a 5 cm card.', 'List a piece of card among'],
  ['the ends.', 'the ends. Pin it out to dry.', 'List pins among the notions'],
  [/Rnd 4.*\n.*/, 'Rnds 4-6: Sc in each st. (18)', ':13: It will cup at round 5'],
  [
    'kind: coaster',
    'kind: rug',
    ':9: The first measure of this rug is its width, 45 to 180 cm; the rows give 10.',
  ],
  ['{Coaster span}', '{Mat span}', ':9: "Mat span" is not a piece'],
  ['mm: 6', 'mm: 2', ':7: Bulky yarn takes a tool'],
  ['level: beginner', 'level: advanced', ':4: An advanced pattern has'],
  ['level: beginner', 'level: easy', ':4: level:'],
  ['piece: Coaster', 'piece: Mat', ':21: '],
  [' It is quick.', '', ':11: Describe it in two sentences'],
])('%s changed to %s is reported at its line', (before, after, problem) => {
  expect(checked(COASTER.replace(before, after)).problems[0]).toContain(problem);
});

test('filet is lace, though no stitch goes into a space', () => {
  const rows = `Ch 12.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (11)
Row 2: Ch 3 (counts as dc), [ch 1, skip 1 st, dc in next st] 5 times, turn. (6)
`;
  const filet = COASTER.replace(/(Rnd.*\n)+/, rows)
    .replace('span', 'width')
    .replace('beginner', 'intermediate');
  expect(checked(filet).problems).toEqual([]);
});

test('every size is checked and measured', () => {
  const {file, problems} = checked(COWL);
  expect(problems).toEqual([]);
  expect(patternItem(file).body.finishedSize).toBe('About 60 (70) cm around');
  expect(checked(COWL.replace('84', '85')).problems).toEqual([
    expect.stringContaining(':16: Size L: '),
  ]);
});

test('twins, missing covers, thin collections and bare days are found', async () => {
  writeFileSync(
    join(content, 'collections.yaml'),
    'winter: {title: W, description: D, from: 12-01, to: 02-28}',
  );
  checked(COASTER);
  checked(COASTER.replace('Plain', 'Other').replace('6 sc', 'with A, 6 sc'), 'twin');
  await expect(buildCatalogue(content)).rejects.toThrow(
    /twin\.md:11: It has the same rows as home\/plain\.md.*cover is missing/s,
  );
  expect([...checkCalendar(content, [])].join()).toMatch(
    /has 0 patterns.*No collection covers 02-29/,
  );
});

test('a collection runs over the new year, every year', () => {
  const runs = collectionItems({winter: {from: '12-01', to: '02-28'}}, [], new Date('2031-01-15'));
  expect(runs.slice(0, 2).map(({body}) => [body.startsOn, body.endsOn])).toEqual([
    ['2030-12-01', '2031-02-28'],
    ['2031-12-01', '2032-02-28'],
  ]);
});
