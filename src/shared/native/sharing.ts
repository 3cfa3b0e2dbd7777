import {MINUTE} from '@dosewren/domain';
import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {Clock, Unsubscribe} from '../ports/clock';
import type {Download, Sharing} from '../ports/device';

const FOLDER = `${CachesDirectoryPath}/exports`;
const IDLE_TIMEOUT_MS = 15_000;

// Android answers once an app is chosen, which is before that app reads the file.
const KEEP_SHARED_MS = Platform.OS === 'android' ? 10 * MINUTE : 0;

const removeExports = async (): Promise<void> => {
  if (await exists(FOLDER)) {
    await unlink(FOLDER);
  }
};

/** A name may hold a user's text, which must not act as a path or a URL. */
const pathFor = (fileName: string): string =>
  `${FOLDER}/${fileName.replace(/[\s/\\:*?"<>|#%]+/g, '-')}`;

/** Resolves to the HTTP status. */
const downloadToFile = (
  {url, headers, signal}: Download,
  toFile: string,
): Promise<number> =>
  new Promise((resolve, reject) => {
    const abortError = new Error('The download was aborted.');
    if (signal?.aborted) {
      reject(abortError);
      return;
    }
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      // On iOS a broken download that could be resumed never settles.
      resumable: () => reject(new Error('The download was interrupted.')),
    });
    signal?.addEventListener('abort', () => {
      stopDownload(jobId);
      reject(abortError);
    });
    promise.then(({statusCode}) => resolve(statusCode), reject);
  });

export const createSharing = (clock: Clock): Sharing => {
  let tidied = Promise.resolve();
  let cancelTidy: Unsubscribe | undefined;
  const tidy = (): void => {
    tidied = tidied.then(removeExports).catch(console.warn);
  };
  // The last run may have ended with an export still on disk.
  tidy();

  return {
    shareText: async message => {
      await Share.open({message, failOnCancel: false});
    },
    shareDownload: async download => {
      cancelTidy?.();
      let keepMs = 0;
      try {
        await tidied;
        await mkdir(FOLDER);
        const path = pathFor(download.fileName);
        const status = await downloadToFile(download, path);
        if (status === 200) {
          await Share.open({
            url: `file://${path}`,
            type: download.mimeType,
            failOnCancel: false,
          });
          keepMs = KEEP_SHARED_MS;
        }
        return {status};
      } finally {
        cancelTidy = clock.after(keepMs, tidy);
      }
    },
  };
};
