import {randomBytes} from 'node:crypto';

/** Keys have a shape of their own, so that they are found in a record of any kind. */
const MEDIA_KEY = /media-[0-9a-f]{32}/g;

export const newMediaKey = () => `media-${randomBytes(16).toString('hex')}`;

export const mediaKeysIn = (text: string) => [...new Set(text.match(MEDIA_KEY))];

export const isMediaKey = (text: string) => mediaKeysIn(text)[0] === text;
