import {API_URL, createFakePhone, isAndroid, settle} from '../fakes/fakePhone';

const report = {
  url: `${API_URL}/report.pdf`,
  headers: {Authorization: 'Bearer token'},
  fileName: 'report.pdf',
  mimeType: 'application/pdf',
};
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

const filesAfter = async ms => {
  await settle(ms);
  return [...files.paths];
};

test('a download is streamed to the cache, offered and then removed', async () => {
  const path = '/cache/exports/report.pdf';
  expect(await sharing.shareDownload(report)).toEqual({status: 200});
  expect(files.downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: report.url,
    headers: report.headers,
    cacheable: false,
    connectionTimeout: 15_000,
    readTimeout: 15_000,
  });
  // On iOS, react-native-share passes `url` to its native module as `urls`.
  const url = `file://${path}`;
  expect(sheet.open.mock.lastCall[0]).toMatchObject({
    ...(isAndroid ? {url} : {urls: [url]}),
    type: 'application/pdf',
  });
  expect(await filesAfter(0)).toEqual(isAndroid ? [path] : []);
  expect(await filesAfter(TEN_MINUTES)).toEqual([]);
});

test('an export left by the last run is removed at launch', async () => {
  expect(await filesAfter(0)).toEqual([]);
});

test('a file stays while its sheet is open, whatever was shared before', async () => {
  await sharing.shareDownload(report);
  sheet.open.mockReturnValue(new Promise(() => {}));
  void sharing.shareDownload({...report, fileName: 'doses.csv'});
  expect(await filesAfter(TEN_MINUTES)).toContain('/cache/exports/doses.csv');
});

test("a user's name cannot move the file or cut its URL short", async () => {
  await sharing.shareDownload({...report, fileName: '../José #1?.pdf'});
  expect([...files.paths]).toEqual(['/cache/exports/..-José-1-.pdf']);
});

test('a refusal gives its status and offers nothing', async () => {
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
])('a download that %s rejects and leaves no part behind', async (_, end) => {
  files.downloadFile.mockImplementation(({toFile, jobId}) => {
    files.paths.add(toFile);
    return end(jobId);
  });
  await expect(sharing.shareDownload(report)).rejects.toThrow(
    /timed out|interrupted/,
  );
  expect(sheet.open).not.toHaveBeenCalled();
  expect(await filesAfter(0)).toEqual([]);
});

test('aborting stops the download and opens no share sheet', async () => {
  const controller = new AbortController();
  files.downloadFile.mockReturnValue(new Promise(() => {}));
  const result = sharing.shareDownload({...report, signal: controller.signal});
  await settle(0);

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
