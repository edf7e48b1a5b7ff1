import {useAttempt} from '@hooks/common';
import {useOnline, useSetting} from '@hooks/data';
import {useDownloader} from '@providers/DownloadsProvider';
import {useNavigation} from '@react-navigation/native';
import type {Programme} from '@services/learning/programme';
import {downloadList, downloadOf, type Download} from '@storage/downloads';
import {useSyncExternalStore} from 'react';
import {useWording} from './useWording';

export type ShownDownload = ReturnType<typeof useDownloads>['downloads'][number];

export function useDownloadTotal() {
  const [list] = useSetting(downloadList);
  return {count: list.length, bytes: list.reduce((sum, {bytes}) => sum + bytes, 0)};
}

export function useDownloads() {
  const navigation = useNavigation();
  const downloader = useDownloader();
  const attempt = useAttempt();
  const online = useOnline();
  const word = useWording();
  const [list] = useSetting(downloadList);
  const activity = useSyncExternalStore(downloader.subscribe, downloader.activity);

  return {
    downloads: list.map(download => ({
      ...download,
      ...activity[download.folder],
      title: word(download.title, download.craft),
      online,
      onRetry: downloader.resume,
      onRemove: () => attempt(() => downloader.remove(download.folder)),
    })),
    total: useDownloadTotal(),
    open: ({videoId, lessonId}: Download) =>
      lessonId
        ? navigation.navigate('Lesson', {lessonId})
        : navigation.navigate('Video', {videoId}),
    removeAll: () => attempt(() => Promise.all(list.map(({folder}) => downloader.remove(folder)))),
    browse: () => navigation.navigate('Tabs', {screen: 'Learn'}, {pop: true}),
    back: () => navigation.goBack(),
  };
}

export function useDownload({video, lesson}: Programme) {
  const downloader = useDownloader();
  const attempt = useAttempt();
  const watchable = {videoId: video.id, lessonId: lesson?.id ?? null};
  const {title} = lesson ?? video;
  return {
    download: downloadOf(useDownloads().downloads, watchable),
    onDownload: () => attempt(() => downloader.add({...watchable, title, craft: video.craft})),
  };
}
