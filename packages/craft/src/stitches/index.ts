export * from './stitch';
