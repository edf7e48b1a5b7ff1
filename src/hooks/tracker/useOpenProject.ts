import {useRecord} from '@hooks/data';
import {PROFILE_ID, type Project, type ProjectSteps} from '@loopling/contract';
import {createGuide, inTerms, type Guide} from '@loopling/craft';
import {useMemo} from 'react';

export interface OpenProject {
  project: Project;
  steps: ProjectSteps;
  /** Reads the steps in the terms that the user prefers. */
  guide: Guide;
}

export function useOpenProject(projectId: string): OpenProject | undefined {
  const project = useRecord('project', projectId);
  const steps = useRecord('projectSteps', projectId);
  const terms = useRecord('profile', PROFILE_ID)?.terms;
  const guide = useMemo(
    () => steps && createGuide(terms ? inTerms(steps, terms) : steps),
    [steps, terms],
  );
  return project && steps && guide && {project, steps, guide};
}
