export * from './FeedStates';
export * from './FilterBar';
export * from './PatternGrid';
export * from './PatternTile';
export * from './Picture';
export * from './ResultsBar';
