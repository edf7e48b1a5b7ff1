import type {Project} from '@loopling/contract';

export const PROJECT_SORTS = ['worked', 'name', 'started', 'finished', 'progress', 'time'] as const;

export interface ProjectOrder {
  by: (typeof PROJECT_SORTS)[number];
  reversed: boolean;
}

type Comparison = (a: Project, b: Project) => number;

const greatestFirst =
  (valueOf: (project: Project) => number | string): Comparison =>
  (a, b) =>
    Number(valueOf(a) < valueOf(b)) - Number(valueOf(a) > valueOf(b));

const names = new Intl.Collator(undefined, {numeric: true, sensitivity: 'base'});

const COMPARISONS: Record<ProjectOrder['by'], Comparison> = {
  worked: greatestFirst(project => project.updatedAt),
  name: (a, b) => names.compare(a.name, b.name),
  started: greatestFirst(project => project.startedAt),
  finished: greatestFirst(project => project.finishedAt ?? ''),
  progress: greatestFirst(project => project.progress ?? 0),
  time: greatestFirst(project => project.secondsWorked ?? 0),
};

export const LAST_WORKED_FIRST: ProjectOrder = {by: 'worked', reversed: false};

export function inOrder(projects: readonly Project[], {by, reversed}: ProjectOrder) {
  const sorted = [...projects].sort((a, b) => COMPARISONS[by](a, b) || COMPARISONS.worked(a, b));
  return reversed ? sorted.reverse() : sorted;
}
