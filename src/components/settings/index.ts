export * from './LookSection';
export * from './RestoreDialog';
