export * from './AccountCard';
export * from './CraftChoices';
export * from './DataWarnings';
export * from './Introduction';
export * from './LeaveDialog';
