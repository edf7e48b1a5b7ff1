export * from './Greeting';
export * from './InProgress';
