import type {Services} from '@services/services';
import {browserFiles} from './files';
import {browserSharing} from './sharing';
import {browserTokenStore} from './tokenStore';

/** Stand-ins for the adapters whose libraries do not run in a browser. */
export const browserServices = () =>
  ({
    tokenStore: browserTokenStore,
    files: browserFiles(),
    sharing: browserSharing,
  }) satisfies Partial<Services>;
