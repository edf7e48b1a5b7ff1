export * from './cut';
export * from './glossary';
export * from './scenes';
export type {ClipLibrary} from './takes';
