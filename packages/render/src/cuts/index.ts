export * from './cut';
export * from './scenes';
export {techniqueOf} from './shots';
