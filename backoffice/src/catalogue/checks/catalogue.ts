import {existsSync} from 'node:fs';
import {membersOf, readSeasons, seasonsPath} from '../collections';
import {patternPaths} from '../folders';
import type {PatternFile} from '../patternFile';
import {coverPath} from '../pictures';
import {describe, Unreadable, type Problem} from '../source';
import {checkPattern} from './pattern';
import {checkTwins} from './twins';

const FEWEST_IN_A_COLLECTION = 8;
const WEEKLY = {fewest: 3, most: 20};

type SeasonsFile = ReturnType<typeof readSeasons>;

function* checkLinks(file: PatternFile, seasons: SeasonsFile): Iterable<Problem> {
  for (const name of file.header.collections.filter(each => !(each in seasons.value))) {
    yield {line: file.lineOf.header('collections'), cause: `There is no collection "${name}".`};
  }
  if (!existsSync(coverPath(file))) {
    yield {
      line: file.lineOf.picture(),
      cause: 'Its cover is missing or stale. Run: npm run backoffice -- render covers',
    };
  }
}

/** Reads all that is to be published, with whatever would be wrong for a user. */
export function checkContent(content: string, paths = patternPaths(content)) {
  const checked = paths.map(checkPattern);
  const files = checked.flatMap(({file}) => (file && !file.header.withdrawn ? file : []));
  const problems = [...checked.flatMap(each => each.problems), ...checkTwins(files)];
  try {
    const seasons = readSeasons(content);
    const links = files.flatMap(file =>
      [...checkLinks(file, seasons)].map(problem => describe(file.path, problem)),
    );
    return {files, seasons, problems: [...problems, ...links]};
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return {
      files,
      seasons: null,
      problems: [
        ...problems,
        ...error.problems.map(problem => describe(seasonsPath(content), problem)),
      ],
    };
  }
}

/** Home always has something to show: a full collection every day, and a few patterns each week. */
export function* checkCalendar(
  content: string,
  files: PatternFile[],
  {value, lineOf}: SeasonsFile,
) {
  const atSeasons = (line: number, cause: string) => describe(seasonsPath(content), {line, cause});
  for (const season of Object.keys(value)) {
    const {length} = membersOf(season, files);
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

  for (const week of new Set(files.flatMap(({header}) => header.week ?? []))) {
    const released = files.filter(({header}) => header.week === week);
    if (released.length >= WEEKLY.fewest && released.length <= WEEKLY.most) continue;
    const cause = `Week ${week} has ${released.length} patterns, and needs ${WEEKLY.fewest} to ${WEEKLY.most}.`;
    yield describe(released[0]!.path, {line: released[0]!.lineOf.header('week'), cause});
  }
}
