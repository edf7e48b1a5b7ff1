import type {VideoCard} from '@loopling/contract';

export interface TutorialFilters {
  craft: VideoCard['craft'];
  topic: string | null;
}

const SIMPLEST_FIRST: VideoCard['kind'][] = ['technique', 'skill', 'stitch-pattern'];
const {compare} = new Intl.Collator('en', {numeric: true});

export const inShelfOrder = (cards: readonly VideoCard[]) =>
  cards
    .filter(({kind}) => SIMPLEST_FIRST.includes(kind))
    .sort(
      (one, other) =>
        SIMPLEST_FIRST.indexOf(one.kind) - SIMPLEST_FIRST.indexOf(other.kind) ||
        compare(one.topic, other.topic) ||
        compare(one.title, other.title),
    );

export const passing = (cards: readonly VideoCard[], {craft, topic}: TutorialFilters) =>
  cards.filter(
    card =>
      (craft === 'both' || card.craft === 'both' || card.craft === craft) &&
      (topic === null || card.topic === topic),
  );

export const topicsOf = (cards: readonly VideoCard[], craft: VideoCard['craft']) => [
  ...new Set(passing(cards, {craft, topic: null}).map(({topic}) => topic)),
];
