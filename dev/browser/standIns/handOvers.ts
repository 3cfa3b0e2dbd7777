import axios from 'axios';
import type {Download} from '../../../src/shared/ports/device';
import type {Services} from '../../../src/shared/ports/services';

const destinations = {
  settings: 'System settings',
  dialler: 'Dialler',
  share: 'Share sheet',
  clipboard: 'Clipboard',
};

/** Something that the app passed to another part of the phone. */
export type HandOver = {to: keyof typeof destinations; value: string};

export const describeHandOver = ({to, value}: HandOver): string =>
  `${destinations[to]}: ${value}`;

const saveFile = (file: Blob, fileName: string): void => {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  URL.revokeObjectURL(href);
};

export const createHandOvers = (
  record: (handOver: HandOver) => void,
): Pick<Services, 'systemSettings' | 'dialler' | 'sharing' | 'clipboard'> => ({
  systemSettings: {open: async value => record({to: 'settings', value})},
  dialler: {dial: async value => record({to: 'dialler', value})},
  clipboard: {
    copy: value => {
      record({to: 'clipboard', value});
      navigator.clipboard.writeText(value).catch(console.warn);
    },
  },
  sharing: {
    shareText: async value => record({to: 'share', value}),
    shareDownload: async ({url, headers, fileName, signal}: Download) => {
      const {status, data} = await axios.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        validateStatus: null,
      });
      if (status === 200) {
        saveFile(data, fileName);
        record({to: 'share', value: fileName});
      }
      return {status};
    },
  },
});
