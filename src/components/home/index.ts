export * from './FromTheLibrary';
export * from './Greeting';
export * from './InProgress';
