import type {Sharing} from '@services/services';

const TIME_TO_SAVE_MS = 60_000;

/** Shares a file by downloading it. */
export const browserSharing: Sharing = {
  async share({name, mimeType, content}) {
    const href = URL.createObjectURL(new Blob([content], {type: mimeType}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    setTimeout(() => URL.revokeObjectURL(href), TIME_TO_SAVE_MS);
  },
};
