import {across, RECIPES, type Recipe, type RecipeId} from '@loopling/craft';

const twice = (row: string) => [row, row];

const colourRow = (stitch: string, cells: string) =>
  across(
    [...cells.matchAll(/A+|B+/g)]
      .map(([run]) => `${stitch}${run.length} with ${run[0]}`)
      .join(', '),
  );

/** Rows of a chart that reads the same from either end. */
const stranded = (...chart: string[]) => ({
  multiple: chart[0]!.length,
  plus: 0,
  repeat: chart.map((cells, at) => colourRow(at % 2 ? 'p' : 'k', cells)),
});

const reworded = (id: RecipeId, from: string, to: string) => ({
  repeat: RECIPES[id].repeat.map(row => row.replaceAll(from, to)),
});

const [PLAIT_BACK, WIDE_FRONT] = [across('K3, p6', 'k3', 3), across('P3, k6', 'p3', 3)];

/** Other members of a stitch's family, as changes to its recipe. */
const RELATIONS: Partial<Record<RecipeId, Partial<Recipe>[]>> = {
  rib: [
    {multiple: 2, plus: 0, repeat: twice(across('K1, p1'))},
    {multiple: 5, plus: 0, repeat: [across('K3, p2'), across('K2, p3')]},
    {multiple: 2, plus: 0, repeat: ['Knit', across('K1, p1')]},
  ],
  seed: [{multiple: 2, plus: 0, repeat: [...twice(across('K1, p1')), ...twice(across('P1, k1'))]}],
  basketweave: [
    {
      multiple: 8,
      plus: 0,
      repeat: [
        'Knit',
        ...[across('K5, p3'), across('K3, p5'), across('K5, p3')],
        'Knit',
        ...[across('K1, p3, k4'), across('P4, k3, p1'), across('K1, p3, k4')],
      ],
    },
  ],
  cable: [
    {
      multiple: 9,
      plus: 3,
      repeat: [
        across('P3, 2/2 LC, k2', 'p3', 3),
        PLAIT_BACK,
        across('P3, k2, 2/2 RC', 'p3', 3),
        PLAIT_BACK,
      ],
    },
    {
      multiple: 9,
      plus: 3,
      repeat: [
        across('P3, 3/3 RC', 'p3', 3),
        PLAIT_BACK,
        ...[1, 2, 3].flatMap(() => [WIDE_FRONT, PLAIT_BACK]),
      ],
    },
    {
      multiple: 8,
      plus: 0,
      repeat: ['2/2 RC, 2/2 LC', '2/2 LC, 2/2 RC'].flatMap(crosses => [
        across(crosses),
        'Purl',
        'Knit',
        'Purl',
      ]),
    },
  ],
  'knit-lace': [
    {
      multiple: 10,
      repeat: [0, 1, 2, 3].flatMap(out => [
        across(
          `K${1 + out}, yo, k${3 - out}, sk2p, k${3 - out}, yo, k${out}`.replaceAll(', k0', ''),
          'k1',
        ),
        'Purl',
      ]),
    },
    {
      multiple: 4,
      plus: 0,
      repeat: [across('K2, yo, k2tog'), 'Purl', across('K2tog, yo, k2'), 'Purl'],
    },
    {
      multiple: 18,
      plus: 0,
      repeat: [
        across('(K2tog) 3 times, (yo, k1) 6 times, (k2tog) 3 times'),
        'Knit',
        'Knit',
        'Purl',
      ],
    },
  ],
  stranded: [
    stranded('AAABAAA', 'AABBBAA', 'ABBABBA', 'BBAAABB', 'ABBABBA', 'AABBBAA'),
    stranded(
      'AAAAAAAAA',
      'ABABABABA',
      'AAAAAAAAA',
      'AAAABAAAA',
      'AAABBBAAA',
      'AABBBBBAA',
      'ABBBBBBBA',
      'AABBABBAA',
    ),
  ],
  'bobble-puff': [
    reworded('bobble-puff', 'bobble', 'puff'),
    reworded('bobble-puff', 'bobble', 'popcorn'),
  ],
  'crochet-rib': [
    {multiple: 4, ...reworded('crochet-rib', 'next st', 'next 2 sts')},
    {...RECIPES['single-crochet'], repeat: ['Ch 1, sc in back loop of each st across']},
  ],
  chevron: [
    {
      density: [1.3, 1],
      repeat: [
        `Ch 1, ${across('2 sc in next st, sc in next 3 sts, (sc2tog) twice, sc in next 3 sts, 2 sc in next st')}`,
      ],
    },
  ],
};

export const familyOf = (id: RecipeId): Recipe[] =>
  [{}, ...(RELATIONS[id] ?? [])].map(changes => ({...RECIPES[id], ...changes}));

const CORNER = '(3 dc, ch 2, 3 dc) in next ch-2 sp, ch 1';

export function grannySquare(rounds: number) {
  const later = Array.from({length: rounds - 1}, (_, spaces) => {
    const side = spaces ? `, [3 dc in next ch-1 sp, ch 1] ${spaces} times` : '';
    return `Rnd ${spaces + 2}: Join ${'BCA'[spaces % 3]} in any corner sp, ch 3 (counts as dc), (2 dc, ch 2, 3 dc) in same sp, ch 1${side}, *${CORNER}${side}; rep from * around, join.`;
  });
  return [
    'With A, ch 4, join with sl st to form a ring.',
    'Rnd 1: Ch 3 (counts as dc), 2 dc in ring, ch 2, [3 dc in ring, ch 2] 3 times, join.',
    ...later,
  ];
}
