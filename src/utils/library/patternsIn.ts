import type {PatternCard} from '@loopling/contract';
import {RECIPES, type RecipeId} from '@loopling/craft';

const SHOWN = 12;

/** Where a pattern's keywords would not hold the stitch's name as it stands. */
const KEYWORDS: Partial<Record<RecipeId, RegExp>> = {
  stockinette: /^stockinette/,
  garter: /garter/,
  seed: /(seed|moss) stitch/,
  rib: /\brib(bed|bing)?\b/,
  'knit-lace': /\blace\b/,
  stranded: /stranded|colourwork|fair isle/,
  'double-crochet': /^double crochet/,
  'treble-crochet': /^treble/,
  'crochet-moss': /(linen|moss) stitch/,
  'crochet-rib': /\brib(bed|bing)?\b/,
  waffle: /waffle/,
  'bobble-puff': /bobble|puff stitch|popcorn/,
  shell: /shell stitch|shells/,
  'filet-mesh': /filet|mesh/,
  chevron: /ripple|chevron/,
  granny: /granny/,
};

export function patternsIn(stitch: RecipeId, cards: readonly PatternCard[]) {
  const {name, craft} = RECIPES[stitch];
  const words = KEYWORDS[stitch] ?? new RegExp(name.toLowerCase());
  return cards
    .filter(
      card =>
        card.craft === craft && card.keywords.some(keyword => words.test(keyword.toLowerCase())),
    )
    .slice(0, SHOWN);
}
