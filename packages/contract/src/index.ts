export * from './account';
export * from './catalogue';
export * from './conversion';
export * from './errors';
export * from './fields';
export * from './merges';
export * from './records';
export * from './sync';
