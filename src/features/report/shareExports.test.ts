import {createHousehold} from '../../../test/app/household';
import {shareReport} from './shareExports';

const period = {from: '2027-01-01', to: '2027-01-04'};

let ann, phone, shareDownload;
beforeEach(async () => {
  const household = await createHousehold();
  ann = household.ann;
  shareDownload = jest.fn(async () => ({status: 200}));
  phone = await household.createSignedInPhone(ann, {
    services: {sharing: {shareDownload}},
  });
});

const sharePdf = (
  patient = phone.getView().patient,
  {signal} = new AbortController(),
) => shareReport(phone.runtime, {patient, period, format: 'pdf'}, signal);

test("the request has the phone's region and first weekday", async () => {
  Object.assign(phone.runtime.localisation.settings, {
    languageTag: 'es-Latn-419',
    firstWeekday: 0,
  });

  await sharePdf();

  expect(shareDownload.mock.lastCall[0].url).toMatch(
    /report\.pdf\?from=2027-01-01&to=2027-01-04&region=419&firstWeekday=0$/,
  );
});

test('a queued dose reaches the server before the download starts', async () => {
  phone.transport.setNextOutcome('recordDose', 'requestLost');
  await phone.takeDose('08:00');
  let stateAtDownload;
  shareDownload.mockImplementation(async () => {
    stateAtDownload = (await ann.dose('08:00')).state;
    return {status: 200};
  });

  await sharePdf();

  expect(stateAtDownload).toBe('taken');
});

test('nothing is exported while a queued dose cannot be sent', async () => {
  phone.transport.getOutcome = name =>
    name === 'recordDose' ? 503 : 'delivered';
  await phone.takeDose('08:00');

  await expect(sharePdf()).rejects.toMatchObject({code: 'unavailable'});
  expect(shareDownload).not.toHaveBeenCalled();
});

test('aborting during the sync starts no download', async () => {
  const controller = new AbortController();
  const result = sharePdf(undefined, controller);

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(shareDownload).not.toHaveBeenCalled();
});

test('the file name of an 80-emoji patient fits in 255 bytes', async () => {
  await sharePdf({id: ann.id, displayName: '🌙'.repeat(80)});

  expect(
    Buffer.byteLength(shareDownload.mock.lastCall[0].fileName),
  ).toBeLessThan(255);
});
