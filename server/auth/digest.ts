import {hash} from 'node:crypto';

/** What is stored in place of a token, a code or an address. */
export const digest = (secret: string) => hash('sha256', secret);
