export { removeSharedFiles, shareFile } from './share-file';
export type { SharedFile } from './shared-file';
