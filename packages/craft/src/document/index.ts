export * from './compose';
export type {DocumentHints} from './markup';
export {outlineOf, writeDocument, type OutlineBlock} from './ownFormat';
export * from './readDocument';
