import {patternSchema, patternTextSchema, type Draft, type Pattern} from '@loopling/contract';
import {mediaPath, mediaKeysOf} from '@utils/pattern/pictures';
import {z} from 'zod';
import type {Conversion} from './conversions';
import {deleteProject, projectsOfPattern} from './projects';
import {defineSettingById} from './settings';
import type {Store} from './store';

/** All of a pattern that its owner can change. */
export const editableSchema = patternTextSchema.extend({category: patternSchema.shape.category});
export type Editable = z.infer<typeof editableSchema>;

const editsSchema = z.object({pattern: editableSchema, termsConfirmed: z.boolean()});
export type Edits = z.infer<typeof editsSchema>;

/** What was changed in a draft or a saved pattern and not saved yet. */
export const unsavedEdits = defineSettingById({
  name: 'patternEdits',
  scope: 'account',
  schema: editsSchema.nullable(),
  initial: null,
});

export const originalOf = ({input, name}: Conversion, {pageKeys}: Draft): Pattern['original'] => ({
  name,
  url: input === 'web' ? name : null,
  pageKeys,
});

export function saveConverted(store: Store, conversion: Conversion, draft: Draft, text: Editable) {
  return store.save('pattern', {
    ...text,
    id: conversion.id,
    source: 'converted',
    ownerId: null,
    // Every pattern has a level, but only the catalogue's are judged and shown.
    level: 'intermediate',
    minutes: 0,
    collectionIds: [],
    imageUrls: draft.coverKey ? [mediaPath(draft.coverKey)] : [],
    premium: false,
    publishedAt: store.now(),
    original: originalOf(conversion, draft),
  });
}

/** Gives the media keys of the pictures that no pattern shows any more. */
export function deletePatterns(store: Store, ids: readonly string[], withProjects: boolean) {
  const keysInUse = () => new Set(store.list('pattern').flatMap(mediaKeysOf));
  const before = keysInUse();
  for (const id of ids) {
    if (withProjects)
      for (const each of projectsOfPattern(store, id)) deleteProject(store, each.id);
    store.remove('pattern', id);
    store.remove('design', id);
    store.settings.reset(unsavedEdits(id));
  }
  const after = keysInUse();
  return [...before].filter(key => !after.has(key));
}
