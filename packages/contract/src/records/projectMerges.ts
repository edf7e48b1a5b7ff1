import {DETAIL_FIELDS, PROJECT_LIMITS, type ProjectDetails} from './project';

/** Forgetting an edit can only join two texts where one would have replaced the other. */
const REVISIONS_KEPT = 50;

export const withRevisions = (some: number[], others: number[]) =>
  [...new Set([...some, ...others])].sort((one, other) => other - one).slice(0, REVISIONS_KEPT);

function joinTexts(field: (typeof DETAIL_FIELDS)[number], later: string, earlier: string) {
  const [between, limit] =
    field === 'notes' ? ['\n', PROJECT_LIMITS.notes] : [' / ', PROJECT_LIMITS.detail];
  const known = new Set(later.split(between));
  const missing = earlier.split(between).filter(part => !known.has(part));
  return [later, ...missing].filter(Boolean).join(between).slice(0, limit);
}

/** Each field takes its latest edit. One that was edited on both sides keeps both texts. */
export function mergeDetails(later: ProjectDetails, earlier: ProjectDetails): ProjectDetails {
  const merged = {...later};
  for (const field of DETAIL_FIELDS) {
    const [ours = [], theirs = []] = [later.revisions?.[field], earlier.revisions?.[field]];
    if (theirs[0] === undefined || ours.includes(theirs[0])) continue;
    const outdated = ours[0] === undefined || theirs.includes(ours[0]);
    merged[field] = outdated ? earlier[field] : joinTexts(field, later[field], earlier[field]);
    const both = withRevisions(ours, theirs);
    // A joined text is an edit of its own, which neither device has seen.
    const revisions = outdated ? both : withRevisions([both[0]! + 1], both);
    merged.revisions = {...merged.revisions, [field]: revisions};
  }
  return merged;
}

type Listing<Name extends string> = Record<Name, {id: string}[]> & {
  changedAt?: Record<string, number>;
};

/** Merges the list called `name` entry by entry: the later save or removal of each one wins. */
export const mergeEntries =
  <Name extends string>(name: Name) =>
  <Stored extends Listing<Name>>(later: Stored, earlier: Stored): Stored => {
    const entries = new Map(later[name].map(entry => [entry.id, entry]));
    const changedAt = new Map(Object.entries(later.changedAt ?? {}));
    const unseen = Object.entries(earlier.changedAt ?? {}).filter(
      ([id, time]) => time > (changedAt.get(id) ?? 0),
    );
    if (unseen.length === 0) return later;
    for (const [id, time] of unseen) {
      const entry = earlier[name].find(each => each.id === id);
      if (entry) entries.set(id, entry);
      else entries.delete(id);
      changedAt.set(id, time);
    }
    return {...later, [name]: [...entries.values()], changedAt: Object.fromEntries(changedAt)};
  };
