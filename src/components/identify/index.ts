export * from './StitchResult';
export * from './WishFields';
