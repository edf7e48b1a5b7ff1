export * from './camera';
export * from './drawTube';
export * from './scene';
export * from './spot';
export * from './surface';
