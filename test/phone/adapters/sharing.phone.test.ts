import {
  API_URL,
  createFakePhone,
  isAndroid,
  advanceTimers,
} from '../fakes/fakePhone';

const report = {
  url: `${API_URL}/report.pdf`,
  headers: {Authorization: 'Bearer token'},
  fileName: 'report.pdf',
  mimeType: 'application/pdf',
};
const REPORT_PATH = '/cache/exports/report.pdf';
const TEN_MINUTES = 600_000;
let files;
let sheet;
let sharing;

beforeEach(() => {
  ({ReactNativeFs: files, RNShare: sheet} = createFakePhone().native);
  files.paths.add('/cache/exports/left-by-the-last-run.csv');
  const {clock} = require('../../../src/shared/native/clock');
  sharing = require('../../../src/shared/native/sharing').createSharing(clock);
});

const listFilesAfter = async delayMs => {
  await advanceTimers(delayMs);
  return [...files.paths];
};

test('a download is requested with its headers and timeouts', async () => {
  expect(await sharing.shareDownload(report)).toEqual({status: 200});
  expect(files.downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: report.url,
    headers: report.headers,
    cacheable: false,
    connectionTimeout: 15_000,
    readTimeout: 15_000,
  });
});

test('a downloaded file is passed to the share sheet', async () => {
  await sharing.shareDownload(report);
  // On iOS, react-native-share passes `url` to its native module as `urls`.
  const url = `file://${REPORT_PATH}`;
  expect(sheet.open.mock.lastCall[0]).toMatchObject({
    ...(isAndroid ? {url} : {urls: [url]}),
    type: 'application/pdf',
  });
});

test('a shared file is deleted, after a delay on Android', async () => {
  await sharing.shareDownload(report);
  expect(await listFilesAfter(0)).toEqual(isAndroid ? [REPORT_PATH] : []);
  expect(await listFilesAfter(TEN_MINUTES)).toEqual([]);
});

test('an export left by the last run is removed at launch', async () => {
  expect(await listFilesAfter(0)).toEqual([]);
});

test('a file stays while its sheet is open, whatever was shared before', async () => {
  await sharing.shareDownload(report);
  sheet.open.mockReturnValue(new Promise(() => {}));
  void sharing.shareDownload({...report, fileName: 'doses.csv'});
  expect(await listFilesAfter(TEN_MINUTES)).toContain(
    '/cache/exports/doses.csv',
  );
});

test('path and URL separators in fileName are replaced', async () => {
  await sharing.shareDownload({...report, fileName: '../José #1?.pdf'});
  expect([...files.paths]).toEqual(['/cache/exports/..-José-1-.pdf']);
});

test('an HTTP error returns its status without opening the share sheet', async () => {
  files.downloadFile.mockResolvedValue({statusCode: 401});
  expect(await sharing.shareDownload(report)).toEqual({status: 401});
  expect(sheet.open).not.toHaveBeenCalled();
});

test.each([
  ['fails', () => Promise.reject(new Error('timed out'))],
  [
    'waits to be resumed',
    jobId =>
      new Promise(() => files.onDownloadResumable.mock.lastCall[0]({jobId})),
  ],
])(
  'a download that %s rejects and leaves no partial file',
  async (_, endDownload) => {
    files.downloadFile.mockImplementation(({toFile, jobId}) => {
      files.paths.add(toFile);
      return endDownload(jobId);
    });
    await expect(sharing.shareDownload(report)).rejects.toThrow(
      /timed out|interrupted/,
    );
    expect(sheet.open).not.toHaveBeenCalled();
    expect(await listFilesAfter(0)).toEqual([]);
  },
);

test('aborting stops the download and opens no share sheet', async () => {
  const controller = new AbortController();
  files.downloadFile.mockReturnValue(new Promise(() => {}));
  const result = sharing.shareDownload({...report, signal: controller.signal});
  await advanceTimers(0);

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(files.stopDownload).toHaveBeenCalledWith(
    files.downloadFile.mock.lastCall[0].jobId,
  );
  expect(sheet.open).not.toHaveBeenCalled();
});

test('an aborted signal starts no download', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(
    sharing.shareDownload({...report, signal: controller.signal}),
  ).rejects.toThrow('aborted');
  expect(files.downloadFile).not.toHaveBeenCalled();
});

test('closing the sheet is not a failure', async () => {
  sheet.open.mockResolvedValue({success: false});
  await sharing.shareText('K7M2QP');
  expect(sheet.open.mock.lastCall[0].message).toBe('K7M2QP');
  expect(await sharing.shareDownload(report)).toEqual({status: 200});
});
