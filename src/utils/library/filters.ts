import type {Category, Level, PatternCard, Profile} from '@loopling/contract';

export interface Filters {
  category: Category | null;
  level: Level | null;
  craft: Profile['craft'];
  quick: boolean;
  free: boolean;
}

export const NO_FILTERS: Filters = {
  category: null,
  level: null,
  craft: 'both',
  quick: false,
  free: false,
};

export const isQuick = ({minutes}: PatternCard) => minutes > 0 && minutes <= 10;

export const inCraft = (card: PatternCard, craft: Filters['craft']) =>
  craft === 'both' || card.craft === craft;

export const passes = (card: PatternCard, {category, level, craft, quick, free}: Filters) =>
  (!category || card.category === category) &&
  (!level || card.level === level) &&
  inCraft(card, craft) &&
  (!quick || isQuick(card)) &&
  !(free && card.premium);
