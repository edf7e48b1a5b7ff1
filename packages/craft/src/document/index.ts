export * from './compose';
export type {DocumentHints} from './markup';
export {isKindLine, outlineOf, writeDocument, writeOutline, type OutlineBlock} from './ownFormat';
export * from './readDocument';
