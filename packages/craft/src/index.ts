export * from './charts';
export * from './counter';
export * from './document';
export * from './guidance';
export * from './pattern';
export * from './rows';
export * from './steps';
export * from './stitches';
