import type {WorkedStitch} from '../rows';
import {PLAIN_CROCHET, STITCHES, type StitchForm} from '../stitches';
import {cellOf} from './cells';
import {chartStitchOf, fromOtherSide} from './palette';

type Action = StitchForm & Pick<WorkedStitch, 'uses' | 'makes' | 'colour'>;

/** One action for each place in the row below, without the chains and joins that frame a row. */
function actionsOf(stitches: WorkedStitch[]): Action[] {
  const actions: Action[] = [];
  const chains = stitches.filter(({role}) => role === 'turning').length;
  const standIn =
    stitches.find(({stitch}) => PLAIN_CROCHET.includes(stitch))?.stitch ??
    PLAIN_CROCHET.find(stitch => STITCHES[stitch].turningChain === chains);
  for (const each of stitches) {
    const last = actions.at(-1);
    if (each.stitch === 'ring' || (each.role && each.makes === 0)) continue;
    if (each.role) actions.push({...each, uses: 1, stitch: standIn ?? 'ch'});
    else if (each.into.kind === 'ring')
      actions.push(...new Array<Action>(each.makes).fill({...each, uses: 1, makes: 1}));
    else if (
      each.uses === 0 &&
      each.into.kind === 'stitch' &&
      PLAIN_CROCHET.includes(each.stitch) &&
      last?.stitch === each.stitch
    )
      actions[actions.length - 1] = {...last, makes: last.makes + each.makes};
    else actions.push(each);
  }
  return actions;
}

/** A chain's cell stands for a skip too: one after its run of chains, or else one before. */
function withChainsOverSkips(actions: Action[]): Action[] {
  const kept: Action[] = [];
  for (let at = 0; at < actions.length;) {
    const chains: Action[] = [];
    while (actions[at]?.stitch === 'ch') chains.push(actions[at++]!);
    if (chains.length === 0) kept.push(actions[at++]!);
    let skips = 0;
    for (; skips < chains.length && actions[at]?.stitch === 'skip'; skips++) at++;
    for (; skips < chains.length && kept.at(-1)?.stitch === 'skip'; skips++) kept.pop();
    kept.push(...chains.map((chain, nth) => ({...chain, uses: nth < skips ? 1 : 0})));
  }
  return kept;
}

export type Undrawable = {problem: 'noSymbol'; form: StitchForm} | {problem: 'bareChain' | 'yarn'};

/** The cells, from the left, of a row that the reader has followed. */
export function cellsOfRow(
  stitches: WorkedStitch[],
  wrongSide: boolean,
  yarnOf: (colour: string | null) => number | null,
): string | Undrawable {
  const cells: string[] = [];
  for (const action of withChainsOverSkips(actionsOf(stitches))) {
    if (action.stitch === 'ch' && action.uses === 0) return {problem: 'bareChain'};
    const stitch = chartStitchOf(wrongSide ? fromOtherSide(action) : action);
    if (stitch?.uses !== action.uses || stitch.makes !== action.makes)
      return {problem: 'noSymbol', form: action};
    const yarn = stitch.takesYarn ? yarnOf(action.colour) : 0;
    if (yarn === null) return {problem: 'yarn'};
    cells.push(cellOf(stitch, yarn));
  }
  return (wrongSide ? cells : cells.reverse()).join('');
}
