import {across, type Recipe} from './recipe';

const crochet = (
  name: string,
  multiple: number,
  plus: number,
  density: Recipe['density'],
  start: Pick<Recipe, 'extraChains' | 'opening'>,
  repeat: string[],
): Recipe => ({name, craft: 'crochet', multiple, plus, density, ...start, repeat});

const SC_ROW = 'Ch 1, sc in each st across';
const AS_DC = 'Ch 3 (counts as dc)';
const UNCOUNTED = 'Ch 2 (does not count as a st)';

const onSc = (...rows: string[]) => ({
  extraChains: 1,
  opening: ['Sc in 2nd ch from hook and in each ch across', ...rows],
});
const ON_DC = {
  extraChains: 2,
  opening: ['Dc in 4th ch from hook (the skipped chains count as dc), dc in each ch across'],
};
const SHELLS = 'skip 2 sts, 5 dc in next st, skip 2 sts, sc in next st';

export const CROCHET_RECIPES = {
  'single-crochet': crochet('Single crochet', 1, 0, [1, 1.1], onSc(), [SC_ROW]),
  'half-double-crochet': crochet(
    'Half double crochet',
    1,
    0,
    [0.95, 0.75],
    {
      extraChains: 2,
      opening: [
        'Hdc in 3rd ch from hook (the skipped chains do not count as a st), hdc in each ch across',
      ],
    },
    [`${UNCOUNTED}, hdc in each st across`],
  ),
  'double-crochet': crochet('Double crochet', 1, 0, [0.95, 0.52], ON_DC, [
    `${AS_DC}, dc in each st across`,
  ]),
  'treble-crochet': crochet(
    'Treble crochet',
    1,
    0,
    [0.95, 0.36],
    {
      extraChains: 3,
      opening: ['Tr in 5th ch from hook (the skipped chains count as tr), tr in each ch across'],
    },
    ['Ch 4 (counts as tr), tr in each st across'],
  ),
  'crochet-moss': crochet(
    'Linen stitch',
    2,
    1,
    [1.15, 1.1],
    onSc(`Ch 1, sc in first st, ${across('ch 1, skip 1 st, sc in next st')}`),
    [
      `Ch 1, sc in first st, sc in next ch-1 sp, ${across('ch 1, sc in next ch-1 sp', 'sc in last st')}`,
      `Ch 1, sc in first st, ${across('ch 1, sc in next ch-1 sp', 'ch 1, skip 1 st, sc in last st', 2)}`,
    ],
  ),
  'crochet-rib': crochet('Post-stitch rib', 2, 0, [1.05, 0.7], ON_DC, [
    `${UNCOUNTED}, ${across('fpdc around next st, bpdc around next st')}`,
  ]),
  waffle: crochet('Waffle stitch', 3, 0, [1, 0.65], ON_DC, [
    `${UNCOUNTED}, ${across('fpdc around next st, dc in next st, fpdc around next st')}`,
    `${UNCOUNTED}, ${across('dc in next st, fpdc around next st, dc in next st')}`,
  ]),
  'bobble-puff': crochet('Bobble stitch', 4, 3, [0.95, 1], onSc(), [
    `Ch 1, ${across('sc in next 3 sts, bobble in next st', 'sc in last 3 sts', 3)}`,
    SC_ROW,
    `Ch 1, sc in first st, bobble in next st, ${across('sc in next 3 sts, bobble in next st', 'sc in last st')}`,
    SC_ROW,
  ]),
  shell: crochet('Shell stitch', 6, 1, [1, 0.62], onSc(), [
    `Ch 1, sc in first st, ${across(SHELLS)}`,
    `${AS_DC}, 2 dc in same st, skip 2 sts, sc in next st, ${across(SHELLS, 'skip 2 sts, 3 dc in last st', 3)}`,
  ]),
  'v-stitch': crochet(
    'V-stitch',
    3,
    2,
    [1, 0.52],
    onSc(`${AS_DC}, ${across('skip 1 st, (dc, ch 1, dc) in next st, skip 1 st', 'dc in last st')}`),
    [`${AS_DC}, (dc, ch 1, dc) in each ch-1 sp across, dc in top of turning ch`],
  ),
  'filet-mesh': crochet(
    'Filet mesh',
    3,
    1,
    [1.1, 0.48],
    onSc(
      `Ch 5 (counts as dc and ch 2), skip 2 sts, dc in next st, ${across('ch 2, skip 2 sts, dc in next st')}`,
    ),
    [`Ch 5 (counts as dc and ch 2), dc in next dc, ${across('ch 2, dc in next dc')}`],
  ),
  chevron: crochet('Ripple stitch', 12, 0, [1.15, 0.48], onSc(), [
    `${UNCOUNTED}, ${across('2 dc in next st, dc in next 3 sts, (dc2tog) twice, dc in next 3 sts, 2 dc in next st')}`,
  ]),
  granny: crochet(
    'Granny stitch',
    4,
    1,
    [1.1, 0.55],
    onSc(
      `${AS_DC}, skip 1 st, 3 dc in next st, ${across('ch 1, skip 3 sts, 3 dc in next st', 'skip 1 st, dc in last st', 2)}`,
    ),
    [
      `${AS_DC}, dc in same st, ch 1, (3 dc, ch 1) in each ch-1 sp across, 2 dc in top of turning ch`,
      `${AS_DC}, 3 dc in next ch-1 sp, (ch 1, 3 dc) in each ch-1 sp across, dc in top of turning ch`,
    ],
  ),
};
