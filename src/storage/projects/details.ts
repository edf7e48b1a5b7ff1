import {
  DETAIL_FIELDS,
  mergeDetails,
  withRevisions,
  type Project,
  type ProjectDetails,
} from '@loopling/contract';
import type {Store} from '../store';

export const NO_DETAILS = {yarn: '', tool: '', gauge: '', notes: ''};

type DetailsEdit = Partial<Pick<Project, 'name' | 'startedAt' | 'finishedAt'> & typeof NO_DETAILS>;

/**
 * Writes onto the stored records, so that a form left open overwrites no count, and nothing that
 * another device has written since the form `opened`.
 */
export function saveDetails(
  store: Store,
  id: string,
  edit: DetailsEdit,
  opened: ProjectDetails | undefined,
) {
  if (!store.get('project', id)) return;
  const typed: ProjectDetails = {...NO_DETAILS, ...opened, id, updatedAt: store.now()};
  for (const field of DETAIL_FIELDS) {
    const text = edit[field];
    if (text === undefined || text === typed[field]) continue;
    const before = typed.revisions?.[field] ?? [];
    const time = Math.max(Date.parse(typed.updatedAt), (before[0] ?? 0) + 1);
    typed[field] = text;
    typed.revisions = {...typed.revisions, [field]: withRevisions([time], before)};
  }
  if (typed.revisions !== opened?.revisions)
    store.save('projectDetails', mergeDetails(typed, store.get('projectDetails', id) ?? typed));
  store.update(
    'project',
    id,
    Object.fromEntries(Object.entries(edit).filter(([field]) => !(field in NO_DETAILS))),
  );
}
