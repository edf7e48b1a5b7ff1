import type {ProjectState} from '@loopling/contract';
import type {Store} from '../store';

// Only the Pause button is a change that syncs. Were the rest stamped too, a glance at a stale
// device would win over an evening's work on another.

export function pauseProject(store: Store, id: string, seconds: number) {
  const secondsWorked = (store.get('project', id)?.secondsWorked ?? 0) + seconds;
  store.update('project', id, {state: 'paused', secondsWorked});
}

const switchQuietly = (from: ProjectState, state: ProjectState) => (store: Store, id: string) => {
  if (store.get('project', id)?.state === from) store.updateLocally('project', id, {state});
};

export const pauseQuietly = switchQuietly('active', 'paused');
export const resumeQuietly = switchQuietly('paused', 'active');

/** Time since the last count. It reaches other devices with the next one. */
export function addTimeQuietly(store: Store, id: string, seconds: number) {
  const project = store.get('project', id);
  if (!project || seconds === 0) return;
  store.updateLocally('project', id, {secondsWorked: (project.secondsWorked ?? 0) + seconds});
}
