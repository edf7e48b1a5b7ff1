export * from './line';
export * from './scalar';
export * from './vector';
