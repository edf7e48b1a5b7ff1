export * from './names';
export type {StitchSymbol} from './pen';
export * from './stitch';
export * from './symbols';
export * from './table';
