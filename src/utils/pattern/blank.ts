import type {Pattern} from '@loopling/contract';

/** What a user's own pattern starts from. */
export const BLANK_PATTERN = {
  source: 'designed',
  ownerId: null,
  terms: 'us',
  category: 'other',
  // Every pattern has a level, but only the catalogue's are judged and shown.
  level: 'intermediate',
  minutes: 0,
  collectionIds: [],
  imageUrls: [],
  premium: false,
  designer: '',
  copyright: '',
  materials: [],
  yarnWeight: '',
  toolSize: '',
  gauge: '',
  finishedSize: '',
  sizes: [],
  abbreviations: [],
  steps: [],
} satisfies Partial<Pattern>;
