import {Directory, File, Paths} from 'expo-file-system';
import type {Files} from '../services';

const directoryOf = (folder: string) => new Directory(Paths.document, folder);

export const deviceFiles: Files = {
  async find(folder, name) {
    const file = new File(directoryOf(folder), name);
    return file.exists ? file.uri : null;
  },
  async write(folder, name, content) {
    // Written elsewhere first, so that a file which exists is always whole.
    const partial = new File(Paths.cache, `${name}.partial`);
    partial.create({overwrite: true});
    partial.write(content);
    directoryOf(folder).create({idempotent: true});
    const file = new File(directoryOf(folder), name);
    await partial.move(file, {overwrite: true});
    return file.uri;
  },
  read: async uri => new File(uri).bytes(),
  async list(folder) {
    const directory = directoryOf(folder);
    return directory.exists ? directory.list().map(file => file.name) : [];
  },
  async remove(folder, name) {
    const target = name === undefined ? directoryOf(folder) : new File(directoryOf(folder), name);
    if (target.exists) target.delete();
  },
};
