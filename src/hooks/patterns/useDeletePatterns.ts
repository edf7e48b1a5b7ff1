import {useAttempt} from '@hooks/common';
import {useMedia, useStore} from '@hooks/data';
import type {Pattern} from '@loopling/contract';
import {deletePatterns} from '@storage/patterns';
import {projectsOfPattern} from '@storage/projects';
import {useState} from 'react';

/** Deleting patterns, with the question about their projects. Library ones are only unsaved. */
export function useDeletePatterns(afterwards: () => void) {
  const store = useStore();
  const media = useMedia();
  const attempt = useAttempt();
  const [asked, setAsked] = useState<readonly Pick<Pattern, 'id' | 'title'>[]>([]);
  const own = asked.filter(({id}) => store.get('pattern', id));
  const ids = own.map(({id}) => id);

  const onDelete = (withProjects: boolean) =>
    attempt(() => {
      setAsked([]);
      for (const {id} of asked) store.remove('savedPattern', id);
      const unusedPictures = deletePatterns(store, ids, withProjects);
      afterwards();
      return media.forget(unusedPictures);
    });

  return {
    ask: setAsked,
    question: asked[0] && {
      title: (own[0] ?? asked[0]).title,
      count: own.length,
      saved: asked.length - own.length,
      projects: ids.flatMap(id => projectsOfPattern(store, id)).length,
      onDelete,
      onClose: () => setAsked([]),
    },
  };
}
