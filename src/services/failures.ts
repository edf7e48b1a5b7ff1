import {StorageFullError} from '@storage/keyValues';
import {ApiError} from './api/ApiError';
import {BackupError} from './backup';
import {PickError} from './PickError';

export type FailureCode = ReturnType<typeof failureCode>;

/** Names any thrown error by a code that the app has words for. */
export const failureCode = (error: unknown) =>
  error instanceof ApiError ||
  error instanceof StorageFullError ||
  error instanceof BackupError ||
  error instanceof PickError
    ? error.code
    : ('unexpected' as const);
