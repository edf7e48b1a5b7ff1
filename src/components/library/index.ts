export * from './CatalogueIntro';
export * from './FeedStates';
export * from './FilterBar';
export * from './MissingSteps';
export * from './PatternGrid';
export * from './PatternTile';
export * from './Picture';
export * from './ResultsBar';
