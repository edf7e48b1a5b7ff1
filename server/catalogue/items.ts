import type {CatalogueKind, CataloguePattern} from '@loopling/contract';
import type {Subject} from '@loopling/render/pictures';

/** One thing to publish. The server adds `publishedAt` and `updatedAt` to its body. */
export interface CatalogueItem<Body extends {id: string} = {id: string}> {
  kind: CatalogueKind;
  body: Body;
  /** A date, or weeks after the first publish. Without one it comes out at once. */
  release?: Date | {week: number};
  expiresAt?: Date;
}

export interface PatternBody extends Omit<CataloguePattern, 'publishedAt' | 'updatedAt'> {
  /** What its close-up is drawn from, besides its steps. */
  drawing: Omit<Subject, 'instructions'>;
}

export interface Catalogue {
  items: CatalogueItem[];
  /** Paths by the name to serve them under. A name holds a hash, so its bytes never change. */
  files: Record<string, string>;
}

const DAY_MS = 86_400_000;
const BACK_CATALOGUE = {week: -2};

/** An item's date in a first publish, which dates the undated back so that they are not all new. */
export function releaseDate({release = BACK_CATALOGUE}: CatalogueItem, launchedAt: Date) {
  if (release instanceof Date) return release;
  return new Date((Math.floor(launchedAt.getTime() / DAY_MS) + 7 * release.week) * DAY_MS);
}

export const dated = <Body extends object>(
  body: Body,
  dates: {publishedAt: Date; updatedAt: Date},
) => ({
  ...body,
  publishedAt: dates.publishedAt.toISOString(),
  updatedAt: dates.updatedAt.toISOString(),
});

export const pictureUrl = (name: string) => `/pictures/${name}`;
