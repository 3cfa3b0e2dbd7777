import {readdirSync} from 'node:fs';
import {languages} from '@dosewren/domain';
import {name as appName} from '../../../app.json';
import {darkTheme, lightTheme} from '../../../src/shared/theme/theme';
import {filesIn} from './projectFiles';

const gradle = filesIn('android');
const main = filesIn('android/app/src/main');
const inManifest = tag => main.elements('AndroidManifest.xml', tag);
const namesOf = elements => elements.map(({name}) => name);

test('the app asks for what reminders need, and not for USE_EXACT_ALARM or storage', () => {
  const asked = inManifest('uses-permission').filter(
    ({node}) => node !== 'remove',
  );
  expect(namesOf(asked).map(name => name.split('.').pop())).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test("a library's maxSdkVersion is not merged into the exact alarm permission", () => {
  expect(inManifest('uses-permission')).toContainEqual(
    expect.objectContaining({
      name: 'android.permission.SCHEDULE_EXACT_ALARM',
      remove: 'android:maxSdkVersion',
    }),
  );
});

test('alarms are set again after an update', () => {
  expect(inManifest('receiver')).toMatchObject([
    {name: 'app.notifee.core.RebootBroadcastReceiver', exported: 'false'},
  ]);
  expect(namesOf(inManifest('action'))).toContain(
    'android.intent.action.MY_PACKAGE_REPLACED',
  );
});

test('health data is neither backed up nor moved to a new phone', () => {
  expect(inManifest('application')).toMatchObject([
    {allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules'},
  ]);
  const excluded = main.elements(
    'res/xml/data_extraction_rules.xml',
    'exclude',
  );
  expect(excluded.filter(({domain}) => domain === 'database')).toHaveLength(2);
});

test("the system offers each of the app's languages", () => {
  expect(inManifest('application')[0].localeConfig).toBe('@xml/locale_config');
  expect(namesOf(main.elements('res/xml/locale_config.xml', 'locale'))).toEqual(
    languages,
  );
});

test.each([
  ['values', lightTheme],
  ['values-night', darkTheme],
])("the window in %s has the theme's page colour", (folder, {colors}) => {
  expect(main.elements(`res/${folder}/colors.xml`, 'color')).toContainEqual({
    name: 'page',
    text: colors.page,
  });
});

test('every resource that is named exists', () => {
  const files = readdirSync(main.locate('res'), {recursive: true})
    .filter(file => file.endsWith('.xml'))
    .map(file => `res/${file}`);
  const defined = files.flatMap(file => {
    const [, kind, name] = /^res\/([a-z]+)[^/]*\/(\w+)/.exec(file);
    return kind === 'values'
      ? ['color', 'string', 'style'].flatMap(tag =>
          main.elements(file, tag).map(each => `@${tag}/${each.name}`),
        )
      : `@${kind}/${name}`;
  });
  const named = [...files, 'AndroidManifest.xml']
    .flatMap(file => main.elements(file, '*').flatMap(Object.values))
    .filter(value => /^@\w+\//.test(value));

  expect(named).toContain('@mipmap/ic_launcher');
  expect(defined).toEqual(
    expect.arrayContaining([...named, '@drawable/ic_notification']),
  );
});

test("Gradle finds notifee's core", () => {
  const [, repository] = /uri\("\$rootDir\/(.+)"\)/.exec(
    gradle.text('build.gradle'),
  );
  expect(gradle.has(`${repository}/app/notifee/core/maven-metadata.xml`)).toBe(
    true,
  );
});

test('a release is signed with its own key alone', () => {
  const script = gradle.text('app/build.gradle');
  expect(script.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
  expect(script).toContain('applicationId "app.dosewren"');
});

test('the activity opens the app, from the dev entry in a debug build', () => {
  const activity = main.text('java/app/dosewren/MainActivity.kt');
  expect(activity).toContain(`getMainComponentName(): String = "${appName}"`);
  expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  expect(main.text('java/app/dosewren/MainApplication.kt')).toContain(
    'jsMainModulePath = "dev/phone/index"',
  );
});
