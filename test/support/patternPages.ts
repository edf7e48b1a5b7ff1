const times = (count: number, line: (index: number) => string | string[]) =>
  Array.from({length: count}, (_, index) => line(index)).flat();

/** A sphere in amigurumi shorthand, with `base` stitches in its first round. */
export const tersePiece = (base: number) => [
  '## Body',
  `Rnd 1: ${base} sc in a magic ring (${base})`,
  `Rnd 2: inc in each st around (${2 * base})`,
  ...times(9, i => `Rnd ${i + 3}: (${i + 1} sc, inc) x ${base} (${(i + 3) * base})`),
  `Rnds 12-19: sc in each st around (${11 * base})`,
  ...times(9, i => `Rnd ${i + 20}: [sc ${9 - i}, dec] ${base} times (${(10 - i) * base})`),
  'Stuff firmly, then fasten off.',
];

/** A hat in joined rounds, written out in full. */
export const wordyPiece = (base: number, stitch = 'dc') => [
  '## Crown',
  `Round 1: ${base} ${stitch} in a magic ring, sl st to join. (${base} sts)`,
  `Round 2: Ch 1, 2 ${stitch} in each st around, sl st to join. (${2 * base} sts)`,
  ...times(
    8,
    i =>
      `Round ${i + 3}: Ch 1, *${stitch} in next ${i ? `${i + 1} sts` : 'st'}, 2 ${stitch} in next st; ` +
      `rep from * around, sl st to join. (${(i + 3) * base} sts)`,
  ),
  ...times(
    6,
    i =>
      `Round ${i + 11}: Ch 1, *${stitch} in next ${8 - i} sts, ${stitch}2tog; ` +
      `rep from * around, sl st to join. (${(9 - i) * base} sts)`,
  ),
];

/** A knitted panel of `repeats` wedges. */
export const knittedPiece = (repeats: number) => [
  '## Panel',
  `Cast on ${12 * repeats + 2} sts.`,
  'Row 1 (RS): K1, *p1, k1; rep from * to last st, k1.',
  'Row 2 (WS): Sl1, purl to end.',
  'Row 3: K1, *yo, ssk, k1, k2tog, yo, p1; rep from * to last st, k1.',
  ...times(10, i => [
    `Row ${2 * i + 4}: K1, purl to last st, k1.`,
    `Row ${2 * i + 5}: K1, *k${10 - i}, ${i % 2 ? 'ssk' : 'k2tog'}; rep from * to last st, k1. ` +
      `(${(11 - i) * repeats + 2} sts)`,
  ]),
  `Row 24: P1, (m1, p2) ${repeats} times, p1. (${3 * repeats + 2} sts)`,
  'Bind off.',
];
