import type {Pattern} from '@loopling/contract';

type Pictured = Pick<Pattern, 'imageUrls' | 'original'>;

const MEDIA = '/media/';

export const mediaPath = (key: string) => MEDIA + key;

export const coverKeysOf = ({imageUrls}: Pictured) =>
  imageUrls.filter(url => url.startsWith(MEDIA)).map(url => url.slice(MEDIA.length));

/** The cover first, then the pages. */
export const mediaKeysOf = (pattern: Pictured) => [
  ...coverKeysOf(pattern),
  ...(pattern.original?.pageKeys ?? []),
];
