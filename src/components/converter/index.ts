export * from './Allowance';
export * from './ConversionStatus';
export * from './DraftSummary';
export * from './InputTiles';
export * from './SourcePicker';
