export * from './Chapters';
export * from './DownloadCard';
export * from './NoVideo';
export * from './Theatre';
