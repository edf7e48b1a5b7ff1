import {downloadList, downloadOf, type Download} from '@storage/downloads';
import {parseJson} from '@storage/json';
import {StorageFullError, unlessFull} from '@storage/keyValues';
import type {Settings} from '@storage/settings';
import type {Listener} from '@storage/topics';
import {ApiError} from '../api/ApiError';
import type {Api} from '../api/client';
import {addressOf} from '../api/transport';
import {fetchPattern} from '../catalogue/keeper';
import {failureCode, type FailureCode} from '../failures';
import type {Services} from '../services';
import {fetchProgramme, fileNameOf, programmeSchema, type Programme} from './programme';

const PROGRAMME_FILE = 'programme.json';

/** Of an unfinished download. One that waits for its turn has neither. */
interface Activity {
  progress?: number;
  failure?: FailureCode;
}

/** A programme on the phone, with the URIs of those of its files that are there, by name. */
export type Kept = Programme & {uris: Record<string, string | undefined>};

const picturesOf = ({video, lesson}: Programme) =>
  [video.imageUrl, lesson?.result.imageUrl ?? []].flat();

export type Downloads = ReturnType<typeof createDownloads>;

/** One user's downloads, fetched one at a time. One that is cut short keeps its whole files. */
export function createDownloads(services: Services, settings: Settings, api: Api) {
  const {files, network, appState} = services;
  const listeners = new Set<Listener>();
  let activity: Readonly<Record<string, Activity | undefined>> = {};
  let current: {folder: string; controller: AbortController; over: Promise<void>} | null = null;
  let running = false;

  const list = () => settings.get(downloadList);
  const isListed = (folder: string) => list().some(each => each.folder === folder);

  function update(folder: string, change: Partial<Download>) {
    const changed = list().map(each => (each.folder === folder ? {...each, ...change} : each));
    if (isListed(folder)) settings.set(downloadList, changed);
  }

  function tell(folder: string, latest?: Activity) {
    activity = {...activity, [folder]: latest};
    for (const listener of listeners) listener();
  }

  async function fetchFiles({folder, ...watchable}: Download, signal: AbortSignal) {
    // Asked for at each try, since the addresses of an earlier one may have expired.
    const programme = await fetchProgramme(api, watchable, signal);
    const patternId = programme.lesson?.patternId;
    if (patternId) programme.pattern = await fetchPattern(api, patternId, signal);
    const angles = programme.video.angles.map(({url}) => url);
    const paths = [...new Set([...picturesOf(programme), ...angles])];

    const held = await files.list(folder);
    const wanted = [PROGRAMME_FILE, ...paths.map(fileNameOf)];
    for (const name of held) if (!wanted.includes(name)) await files.remove(folder, name);
    await files
      .write(folder, PROGRAMME_FILE, new TextEncoder().encode(JSON.stringify(programme)))
      .catch((cause: unknown) => Promise.reject(new StorageFullError(cause)));

    for (const path of paths.filter(each => !held.includes(fileNameOf(each)))) {
      const onProgress = (share: number) =>
        tell(folder, {progress: Math.max(0, angles.indexOf(path) + share) / angles.length});
      await files
        .download(folder, fileNameOf(path), addressOf(services.apiUrl, path), {signal, onProgress})
        .catch((cause: unknown) => {
          if (cause instanceof StorageFullError) throw cause;
          throw new ApiError('offline', 'The download broke off.', cause);
        });
      update(folder, {bytes: await files.sizeOf(folder)});
    }
    update(folder, {bytes: await files.sizeOf(folder), whole: true});
  }

  function next() {
    const download = list().find(({whole, folder}) => !whole && !activity[folder]);
    if (!running || current || !download || !network.isOnline()) return;
    const {folder} = download;
    const controller = new AbortController();
    tell(folder, {progress: 0});
    const over = fetchFiles(download, controller.signal)
      // The account may have been erased meanwhile.
      .finally(() => isListed(folder) || files.remove(folder))
      .then(
        () => tell(folder),
        (error: unknown) =>
          tell(folder, controller.signal.aborted ? {} : {failure: failureCode(error)}),
      )
      .then(() => {
        current = null;
        next();
      });
    current = {folder, controller, over};
  }

  function resume() {
    for (const {folder} of list()) if (folder !== current?.folder && activity[folder]) tell(folder);
    next();
  }

  return {
    activity: () => activity,
    subscribe(listener: Listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    resume,
    add(wanted: Omit<Download, 'folder' | 'bytes' | 'whole'>) {
      const added = {...wanted, folder: `download-${services.newId()}`, bytes: 0, whole: false};
      if (!downloadOf(list(), wanted)) settings.set(downloadList, [...list(), added]);
      next();
    },
    /** The files go first, which makes room on a full phone for the list to be written. */
    async remove(folder: string) {
      tell(folder, {});
      if (current?.folder === folder) {
        current.controller.abort();
        await current.over;
      }
      await files.remove(folder);
      settings.set(
        downloadList,
        list().filter(each => each.folder !== folder),
      );
    },
    /** A download that has lost files, as after a restore from a backup, is fetched again. */
    async open({folder, whole}: Pick<Download, 'folder' | 'whole'>): Promise<Kept | null> {
      const uris: Kept['uris'] = {};
      for (const name of await files.list(folder))
        uris[name] = (await files.find(folder, name)) ?? undefined;
      const uri = uris[PROGRAMME_FILE];
      const text = uri ? new TextDecoder().decode(await files.read(uri)) : '';
      const programme = parseJson(text, programmeSchema);
      if (whole && !programme?.video.angles.every(({url}) => uris[fileNameOf(url)])) {
        unlessFull(() => update(folder, {whole: false}));
        next();
      }
      return programme ? {...programme, uris} : null;
    },
    /** Carries on with what is unfinished, now and at each return; gives a function that stops. */
    start() {
      running = true;
      const subscriptions = [
        network.subscribe(resume),
        appState.subscribe(inForeground => inForeground && resume()),
      ];
      resume();
      return () => {
        running = false;
        current?.controller.abort();
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    },
  };
}
