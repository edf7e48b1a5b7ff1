export * from './cut';
export * from './scenes';
export {techniqueOf} from './shots';
export type {ClipLibrary} from './takes';
