import {createFakePhone} from '../fakes/fakePhone';

let native;
beforeEach(() => {
  ({native} = createFakePhone());
});

const loadAdapter = name => require(`../../../src/shared/native/${name}`)[name];

const setLanguageTags = (...tags) =>
  native.RNLocalize.getLocales.mockReturnValue(
    tags.map(languageTag => ({
      languageTag,
      languageCode: languageTag.slice(0, 2),
    })),
  );

test('the locale is not cached', () => {
  expect(loadAdapter('locale').read()).toEqual({
    languageTag: 'en-US',
    timeZone: 'America/New_York',
    uses24HourClock: false,
    firstWeekday: 0,
  });
  setLanguageTags('ca-ES', 'es-ES', 'en-GB');
  native.RNLocalize.getCountry.mockReturnValue('ES');
  native.RNLocalize.getTimeZone.mockReturnValue('Europe/Madrid');
  native.RNLocalize.uses24HourClock.mockReturnValue(true);
  expect(loadAdapter('locale').read()).toEqual({
    languageTag: 'es-ES',
    timeZone: 'Europe/Madrid',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test('an unsupported language falls back to English and keeps its region', () => {
  setLanguageTags('ar-EG');
  native.RNLocalize.getCountry.mockReturnValue('EG');
  expect(loadAdapter('locale').read()).toMatchObject({
    languageTag: 'en-EG',
    firstWeekday: 6,
  });
});

test("haptics respect the phone's own setting", () => {
  loadAdapter('haptics').play('success');
  expect(native.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'notificationSuccess',
    expect.objectContaining({ignoreAndroidSystemSettings: false}),
  );
});

test('text is copied unchanged', () => {
  loadAdapter('clipboard').copy('K7M2QP');
  expect(native.RNCClipboard.setString).toHaveBeenCalledWith('K7M2QP');
});

test('dialling fails only on a device that cannot call', async () => {
  const {Linking} = require('react-native');
  const dialNumber = () => loadAdapter('dialler').dial('+1 (202) 555-0142');
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await dialNumber();
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550142');
  Linking.canOpenURL.mockResolvedValue(false);
  await expect(dialNumber()).rejects.toThrow('Unable to open URL');
});
