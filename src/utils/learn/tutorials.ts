import {techniqueVideoId, type VideoCard} from '@loopling/contract';

export interface TutorialFilters {
  craft: VideoCard['craft'];
  topic: string | null;
}

const SIMPLEST_FIRST: VideoCard['kind'][] = ['technique', 'skill', 'stitch-pattern'];
const FIRST_MOVES = ['slip-knot', 'hold-hook', 'ch', 'sc', 'hold-needles', 'cast-on', 'k', 'p'].map(
  techniqueVideoId,
);
const rankOf = ({id, kind}: VideoCard) =>
  FIRST_MOVES.includes(id)
    ? FIRST_MOVES.indexOf(id) - FIRST_MOVES.length
    : SIMPLEST_FIRST.indexOf(kind);
const {compare} = new Intl.Collator('en', {numeric: true});

export const inShelfOrder = (cards: readonly VideoCard[]) =>
  cards
    .filter(({kind}) => SIMPLEST_FIRST.includes(kind))
    .sort(
      (one, other) =>
        rankOf(one) - rankOf(other) ||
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
