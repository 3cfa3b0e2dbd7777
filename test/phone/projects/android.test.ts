import {readdirSync} from 'node:fs';
import {languages} from '@dosewren/domain';
import {name as appName} from '../../../app.json';
import {darkTheme, lightTheme} from '../../../src/shared/theme/theme';
import {createFileReader} from './projectFiles';

const gradle = createFileReader('android');
const main = createFileReader('android/app/src/main');
const readManifestElements = tag =>
  main.readXmlElements('AndroidManifest.xml', tag);
const listNames = elements => elements.map(({name}) => name);

test('the manifest requests only the permissions that reminders need', () => {
  const requestedPermissions = readManifestElements('uses-permission').filter(
    ({node}) => node !== 'remove',
  );
  expect(
    listNames(requestedPermissions).map(name => name.split('.').pop()),
  ).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test("a library's maxSdkVersion is not merged into the exact alarm permission", () => {
  expect(readManifestElements('uses-permission')).toContainEqual(
    expect.objectContaining({
      name: 'android.permission.SCHEDULE_EXACT_ALARM',
      remove: 'android:maxSdkVersion',
    }),
  );
});

test('alarms are rescheduled after an app update', () => {
  expect(readManifestElements('receiver')).toMatchObject([
    {name: 'app.notifee.core.RebootBroadcastReceiver', exported: 'false'},
  ]);
  expect(listNames(readManifestElements('action'))).toContain(
    'android.intent.action.MY_PACKAGE_REPLACED',
  );
});

test('health data is neither backed up nor moved to a new phone', () => {
  expect(readManifestElements('application')).toMatchObject([
    {allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules'},
  ]);
  const excluded = main.readXmlElements(
    'res/xml/data_extraction_rules.xml',
    'exclude',
  );
  expect(excluded.filter(({domain}) => domain === 'database')).toHaveLength(2);
});

test("the system offers each of the app's languages", () => {
  expect(readManifestElements('application')[0].localeConfig).toBe(
    '@xml/locale_config',
  );
  expect(
    listNames(main.readXmlElements('res/xml/locale_config.xml', 'locale')),
  ).toEqual(languages);
});

test.each([
  ['values', lightTheme],
  ['values-night', darkTheme],
])("the window in %s has the theme's page colour", (directory, {colors}) => {
  expect(
    main.readXmlElements(`res/${directory}/colors.xml`, 'color'),
  ).toContainEqual({
    name: 'page',
    text: colors.page,
  });
});

test('every referenced resource exists', () => {
  const files = readdirSync(main.resolvePath('res'), {recursive: true})
    .filter(file => file.endsWith('.xml'))
    .map(file => `res/${file}`);
  const definedResources = files.flatMap(file => {
    const [, kind, name] = /^res\/([a-z]+)[^/]*\/(\w+)/.exec(file);
    return kind === 'values'
      ? ['color', 'string', 'style'].flatMap(tag =>
          main
            .readXmlElements(file, tag)
            .map(element => `@${tag}/${element.name}`),
        )
      : `@${kind}/${name}`;
  });
  const referencedResources = [...files, 'AndroidManifest.xml']
    .flatMap(file => main.readXmlElements(file, '*').flatMap(Object.values))
    .filter(value => /^@\w+\//.test(value));

  expect(referencedResources).toContain('@mipmap/ic_launcher');
  expect(definedResources).toEqual(
    expect.arrayContaining([
      ...referencedResources,
      '@drawable/ic_notification',
    ]),
  );
});

test("Gradle finds notifee's core", () => {
  const [, repository] = /uri\("\$rootDir\/(.+)"\)/.exec(
    gradle.readText('build.gradle'),
  );
  expect(
    gradle.hasPath(`${repository}/app/notifee/core/maven-metadata.xml`),
  ).toBe(true);
});

test('only the release signing configuration is referenced', () => {
  const script = gradle.readText('app/build.gradle');
  expect(script.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
  expect(script).toContain('applicationId "app.dosewren"');
});

test('the activity opens the app, from the dev entry in a debug build', () => {
  const activity = main.readText('java/app/dosewren/MainActivity.kt');
  expect(activity).toContain(`getMainComponentName(): String = "${appName}"`);
  expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  expect(main.readText('java/app/dosewren/MainApplication.kt')).toContain(
    'jsMainModulePath = "dev/phone/index"',
  );
});
