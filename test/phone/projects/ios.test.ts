import {languages} from '@dosewren/domain';
import plist from 'plist';
import xcode from 'xcode';
import {name as appName} from '../../../app.json';
import {createFileReader} from './projectFiles';

const ios = createFileReader('ios');
const project = xcode
  .project(ios.resolvePath('Dosewren.xcodeproj/project.pbxproj'))
  .parseSync();
const listObjects = section => Object.values(section).filter(({isa}) => isa);
const listFileNames = buildPhase =>
  buildPhase.files.map(
    ({value}) => project.pbxBuildFileSection()[value].fileRef_comment,
  );
const readPlist = file => plist.parse(ios.readText(file));
const info = readPlist('Dosewren/Info.plist');

test.each(['Debug', 'Release'])(
  'a %s build may send time-sensitive reminders',
  build => {
    const getBuildSetting = name => project.getBuildProperty(name, build);
    expect(getBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('"app.dosewren"');
    expect(readPlist(getBuildSetting('CODE_SIGN_ENTITLEMENTS'))).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  },
);

test("the project's own files exist", () => {
  const files = listObjects(project.pbxFileReferenceSection())
    .map(({path}) => path)
    .filter(path => path.startsWith('Dosewren/'));
  expect(files).toContain('Dosewren/AppDelegate.swift');
  expect(files.filter(file => !ios.hasPath(file))).toEqual([]);
});

test('the build copies the resources', () => {
  const copiedResources = listFileNames(project.pbxResourcesBuildPhaseObj());
  expect(copiedResources.sort()).toEqual([
    'Images.xcassets',
    'InfoPlist.strings',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
  ]);
});

test('the scene delegate named in Info.plist is compiled', () => {
  const [configuration] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  expect(configuration.UISceneDelegateClassName).toBe(
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  expect(listFileNames(project.pbxSourcesBuildPhaseObj())).toContain(
    'SceneDelegate.swift',
  );
});

test('view controllers style the status bar, as `statusBarStyle` requires', () => {
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

test('the storage directory is excluded from backup at launch', () => {
  const delegate = ios.readText('Dosewren/AppDelegate.swift');
  expect(delegate).toMatch(/^ +excludeStorageFromBackup\(\)$/m);
  expect(delegate).toContain('isExcludedFromBackup = true');
});

test('background fetch is declared and registered', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
  expect(ios.readText('Dosewren/AppDelegate.swift')).toContain(
    'TSBackgroundFetch.sharedInstance().didFinishLaunching()',
  );
});

test('the app follows the phone in language and appearance', () => {
  expect(info.CFBundleLocalizations).toEqual(languages);
  expect(project.getFirstProject().firstProject.knownRegions).toEqual([
    ...languages,
    'Base',
  ]);
  expect(info).not.toHaveProperty('UIUserInterfaceStyle');
});

test('plain HTTP to the internet is refused', () => {
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the privacy manifest declares health data and no tracking', () => {
  const privacy = readPlist('Dosewren/PrivacyInfo.xcprivacy');
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth',
      NSPrivacyCollectedDataTypeLinked: true,
    }),
  );
  expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
    NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
  });
});

test('the store icon is 1024 pixels square with no transparency', () => {
  const png = ios.readBytes(
    'Dosewren/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );
  const opaqueColour = 2;
  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    kind: png[25],
  }).toEqual({width: 1024, height: 1024, kind: opaqueColour});
});

test("the launch screen's images exist", () => {
  const views = ios.readXmlElements(
    'Dosewren/LaunchScreen.storyboard',
    'imageView',
  );
  expect(
    views.map(({image}) =>
      ios.hasPath(`Dosewren/Images.xcassets/${image}.imageset`),
    ),
  ).toEqual([true, true]);
});

test('the delegate opens the app, from the dev entry in a debug build alone', () => {
  const delegate = ios.readText('Dosewren/AppDelegate.swift');
  expect(delegate).toContain(`withModuleName: "${appName}"`);
  expect(delegate).toMatch(
    /#if DEBUG\n.*"dev\/phone\/index".*\n#else\n.*"jsbundle"/,
  );
});
