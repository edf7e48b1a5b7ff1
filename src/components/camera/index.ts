export * from './PhotoButtons';
export * from './Viewfinder';
