import type {Files} from '@services/services';

const addressOf = (name: string) => `/${encodeURIComponent(name)}`;

/** Files in the browser's Cache Storage, a cache for each folder. */
export function browserFiles(): Files {
  const uris = new Map<string, string>();

  function uriOf(folder: string, name: string, content: Blob) {
    const path = `${folder}/${name}`;
    const uri = uris.get(path) ?? URL.createObjectURL(content);
    uris.set(path, uri);
    return uri;
  }

  return {
    async find(folder, name) {
      const kept = await caches.match(addressOf(name), {cacheName: folder});
      return kept ? uriOf(folder, name, await kept.blob()) : null;
    },
    async write(folder, name, content) {
      await (await caches.open(folder)).put(addressOf(name), new Response(content));
      uris.delete(`${folder}/${name}`);
      return uriOf(folder, name, new Blob([content]));
    },
    read: async uri => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    async list(folder) {
      const requests = await (await caches.open(folder)).keys();
      return requests.map(({url}) => decodeURIComponent(new URL(url).pathname.slice(1)));
    },
    async remove(folder, name) {
      if (name === undefined) await caches.delete(folder);
      else await (await caches.open(folder)).delete(addressOf(name));
    },
  };
}
