import {StorageFullError} from '@storage/keyValues';
import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import type {Sharing} from '../services';

export const deviceSharing: Sharing = {
  async share({name, mimeType, content}) {
    // Left for the system to clear: Android's sheet closes before the other app has read it.
    const file = new File(Paths.cache, name);
    try {
      file.create({overwrite: true});
      file.write(content);
    } catch (cause) {
      throw new StorageFullError(cause);
    }
    await shareAsync(file.uri, {mimeType});
  },
};
