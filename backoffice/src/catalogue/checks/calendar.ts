import {join} from 'node:path';
import type {CatalogueItem, PatternBody} from '@loopling/server/catalogue/items';
import {membersOf, readSeasons, seasonsPath} from '../collections';
import {readPatternFile} from '../patternFile';
import {describe} from '../source';

const FEWEST_IN_A_COLLECTION = 8;
const WEEKLY = {fewest: 3, most: 20};

const weekOf = ({release}: CatalogueItem) =>
  release && 'week' in release ? release.week : undefined;

/** Home always has something to show: a full collection every day, and a few patterns each week. */
export function* checkCalendar(content: string, items: CatalogueItem[]) {
  const {value, lineOf} = readSeasons(content);
  const patterns = items.filter(({kind}) => kind === 'patterns') as CatalogueItem<PatternBody>[];
  const atSeasons = (line: number, cause: string) => describe(seasonsPath(content), {line, cause});
  for (const season of Object.keys(value)) {
    const {length} = membersOf(
      season,
      patterns.map(({body}) => body),
    );
    if (length < FEWEST_IN_A_COLLECTION)
      yield atSeasons(
        lineOf(season),
        `"${season}" has ${length} patterns, and needs ${FEWEST_IN_A_COLLECTION}.`,
      );
  }

  const leapYear = Array.from({length: 366}, (_, at) =>
    new Date(Date.UTC(2000, 0, 1 + at)).toISOString().slice(5, 10),
  );
  const bare = leapYear.find(
    day =>
      !Object.values(value).some(({from, to}) =>
        from <= to ? from <= day && day <= to : from <= day || day <= to,
      ),
  );
  if (bare) yield atSeasons(1, `No collection covers ${bare}.`);

  for (const week of new Set(patterns.flatMap(item => weekOf(item) ?? []))) {
    const released = patterns.filter(item => weekOf(item) === week);
    if (released.length >= WEEKLY.fewest && released.length <= WEEKLY.most) continue;
    const cause = `Week ${week} has ${released.length} patterns, and needs ${WEEKLY.fewest} to ${WEEKLY.most}.`;
    const {category, id} = released[0]!.body;
    const file = readPatternFile(join(content, 'patterns', category, `${id}.md`));
    yield describe(file.path, {line: file.lineOf.header('week'), cause});
  }
}
