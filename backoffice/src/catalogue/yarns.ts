/**
 * By weight: metres in 100 g, the tools that suit it in millimetres, and the stitches in 10 cm that
 * it can give. The ranges are wider than a ball band's, since toys are tight and lace is loose.
 */
export const YARNS = {
  lace: {name: 'Lace', metres: 800, tool: [1.25, 4], stitches: [20, 48]},
  fingering: {name: 'Fingering', metres: 400, tool: [1.75, 4], stitches: [20, 38]},
  sport: {name: 'Sport', metres: 300, tool: [2.25, 4.5], stitches: [16, 32]},
  dk: {name: 'DK', metres: 240, tool: [2.5, 5.5], stitches: [12, 28]},
  worsted: {name: 'Worsted', metres: 185, tool: [3.25, 6.5], stitches: [11, 26]},
  bulky: {name: 'Bulky', metres: 110, tool: [4.5, 9], stitches: [8, 18]},
  'super bulky': {name: 'Super bulky', metres: 65, tool: [6, 15], stitches: [6, 12]},
} as const;

export const YARN_WEIGHTS = Object.keys(YARNS) as (keyof typeof YARNS)[];
