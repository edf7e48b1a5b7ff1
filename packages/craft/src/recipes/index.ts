export * from './dimensions';
export * from './project';
export * from './recipe';
export * from './table';
export {readToolSize, toolSizeWords} from './tools';
