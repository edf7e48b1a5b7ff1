import {useAttempt} from '@hooks/common';
import {useMedia, useStore} from '@hooks/data';
import type {Pattern} from '@loopling/contract';
import {deletePatterns} from '@storage/patterns';
import {projectsOfPattern} from '@storage/projects';
import {useState} from 'react';

/** Deleting patterns, with the question about their projects. */
export function useDeletePatterns(afterwards: () => void) {
  const store = useStore();
  const media = useMedia();
  const attempt = useAttempt();
  const [asked, setAsked] = useState<readonly Pattern[]>([]);
  const ids = asked.map(({id}) => id);

  const onDelete = (withProjects: boolean) =>
    attempt(() => {
      setAsked([]);
      const unusedPictures = deletePatterns(store, ids, withProjects);
      afterwards();
      return media.forget(unusedPictures);
    });

  return {
    ask: setAsked,
    question: asked[0] && {
      title: asked[0].title,
      count: asked.length,
      projects: ids.flatMap(id => projectsOfPattern(store, id)).length,
      onDelete,
      onClose: () => setAsked([]),
    },
  };
}
