export * from './useAttempt';
export * from './useLeaveGuard';
export * from './useNotify';
export * from './useSelection';
export * from './useTask';
