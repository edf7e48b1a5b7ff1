import type {Clip, TakeName} from '../clips/manifest';

export type ClipLibrary = ReadonlyMap<string, Clip>;

/**
 * Takes that show their neighbours too, with each run of moves that they can stand for. Played
 * anywhere else, they would give whoever works along a stitch too many.
 */
const RUNS: Record<TakeName, Record<string, string[]>> = {
  slow: {
    'sc-in-chain': ['* *'],
    'turn-crochet': ['* ch sc', 'ch * sc'],
    'change-colour-crochet': ['* sc'],
    skip: ['* sc'],
    'cast-on': ['* * *'],
    'bind-off': ['k * * *'],
    'turn-knit': ['* k'],
    'yarn-forward': ['* p'],
    'yarn-back': ['* k'],
    yo: ['* k'],
    psso: ['slip-knitwise k *'],
    'change-colour-knit': ['* k k'],
    'join-knit-round': ['* k', '*'],
  },
  quick: {'change-colour-knit': ['* k'], 'join-knit-round': ['* k']},
};

const runsOf = (take: TakeName) =>
  Object.entries(RUNS[take]).flatMap(([id, runs]) =>
    runs.map(run => ({id, take, moves: run.split(' ').map(move => (move === '*' ? id : move))})),
  );

const LONGER_TAKES = [...runsOf('slow'), ...runsOf('quick')];

/** The takes that show some moves. Each clip is slow the first time that it can be, unless `known`. */
export function* takesOf(ids: string[], library: ClipLibrary, known: Iterable<string>) {
  const taught = new Set(known);
  for (let at = 0; at < ids.length;) {
    const longer = LONGER_TAKES.find(
      ({id, take, moves}) =>
        moves.every((move, ahead) => ids[at + ahead] === move) &&
        (take === 'quick' || !taught.has(id)),
    );
    const clip = library.get(longer?.id ?? ids[at]!)!;
    const isQuick = clip.takes.quick && (taught.has(clip.id) || clip.id in RUNS.slow);
    const take = longer?.take ?? (isQuick ? 'quick' : 'slow');
    const moves = longer?.moves.length ?? 1;
    if (take === 'slow') taught.add(clip.id);
    yield {clip, take, moves};
    at += moves;
  }
}
