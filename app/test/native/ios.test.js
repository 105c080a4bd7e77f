// The iOS project, held against the code and the installed libraries.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { displayName, name as componentName } from '../../app.json';
import { version } from '../../package.json';
import {
  appFonts,
  captured,
  filesUnder,
  fromApp,
  inLibrary,
  mark,
  nativeLibraries,
  phoneCode,
  read,
  sorted,
} from './project';

const IMAGES = 'ios/FieldJob/Images.xcassets';
const PNG_WITHOUT_ALPHA = 2;

// The App Store wants this of any app that links the image picker.
const PICKER_PURPOSE = 'NSPhotoLibraryUsageDescription';

const project = read('ios/FieldJob.xcodeproj/project.pbxproj');
const podfile = read('ios/Podfile');
const swift = read('ios/FieldJob/AppDelegate.swift');
const info = plist.parse(read('ios/FieldJob/Info.plist'));

/** The values that a build setting has in any configuration. */
const setting = name =>
  captured(project, new RegExp(`\\t${name} = "?(.*?)"?;$`, 'gm'));

const pascalCase = name =>
  name.toLowerCase().replace(/(?:^|_)(.)/g, (_, first) => first.toUpperCase());

test('every path in the Xcode project, the Podfile and the image sets exists', () => {
  const inProject = [
    ...captured(project, /path = "?([^";]+)"?; sourceTree = "<group>"/g),
    ...setting('INFOPLIST_FILE'),
    `FieldJob/${info.UILaunchStoryboardName}.storyboard`,
  ];
  const images = filesUnder(IMAGES, /set.Contents\.json$/).flatMap(file =>
    require(file).images.map(({ filename }) => fromApp(file, '..', filename)),
  );
  const scripts = [
    ...captured(podfile, /node_require\('(.+)'\)/g),
    ...captured(project, /\$REACT_NATIVE_PATH([\w/.-]+)/g).map(
      script => `react-native${script}`,
    ),
  ];
  const paths = [
    // CocoaPods writes the support files.
    ...inProject
      .filter(written => !written.startsWith('Target Support Files'))
      .map(written => fromApp('ios', written)),
    ...images,
    ...scripts.map(script => inLibrary(script)),
  ];

  expect([images.length, scripts.length]).toEqual([2, 4]);
  expect(paths.filter(each => !existsSync(each))).toEqual([]);
});

test('every object that the Xcode project and its scheme refer to is defined', () => {
  const scheme = read(
    'ios/FieldJob.xcodeproj/xcshareddata/xcschemes/FieldJob.xcscheme',
  );

  expect(captured(project + scheme, /\b([\dA-F]{24})\b/g)).toEqual(
    captured(project, /^\t\t([\dA-F]{24}) .*= \{/gm),
  );
});

test("iOS is built for React Native's oldest system, at the app's version", () => {
  const helpers = read(inLibrary('react-native/scripts/cocoapods/helpers.rb'));

  expect(setting('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(
    captured(helpers, /min_ios_version_supported\s+return '(.+)'/g),
  );
  expect(setting('MARKETING_VERSION')).toEqual([version]);
});

test('iOS is asked for the permissions that the code uses, and no other', () => {
  const used = sorted([
    ...captured(phoneCode, /\bIOS\.(\w+)/g).map(pascalCase),
    ...captured(phoneCode, /Permissions\.check(?!Multiple)(\w+)/g),
  ]);
  const handlers = used.flatMap(name =>
    filesUnder(inLibrary('react-native-permissions/ios', name), /\.mm$/),
  );
  const purposes = handlers.flatMap(file =>
    captured(read(file), /@"(NS\w+UsageDescription\w*)"/g),
  );

  expect(sorted(podfile.match(/%w\[([^\]]+)/)[1].match(/\w+/g))).toEqual(used);
  expect(sorted(Object.keys(info).filter(key => /Usage/.test(key)))).toEqual(
    sorted([...purposes, PICKER_PURPOSE]),
  );
  expect(info.UIBackgroundModes).toEqual(['location']);
});

test("iOS is given the theme's fonts and the icons, and no other", () => {
  // An icon set's pod copies its own font.
  const iconFonts = nativeLibraries
    .filter(root => existsSync(path.join(root, 'fonts')))
    .flatMap(root => filesUnder(path.join(root, 'fonts'), /\.ttf$/))
    .map(file => path.basename(file));

  expect(captured(project, /([\w-]+\.ttf) in Resources \*\/,/g)).toEqual(
    appFonts,
  );
  expect(sorted(info.UIAppFonts)).toEqual(sorted([...appFonts, ...iconFonts]));
});

test('Swift has the scene and the root view that the app starts from', () => {
  const [{ UISceneDelegateClassName: scene }] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  expect(swift).toContain(`class ${scene.split('.').at(-1)}:`);
  expect(swift).toContain(`withModuleName: "${componentName}"`);
});

test("iOS shows the app's name, icon and launch screen", () => {
  const [iconSet] = setting('ASSETCATALOG_COMPILER_APPICON_NAME');
  const png = readFileSync(fromApp(IMAGES, `${iconSet}.appiconset/icon.png`));
  const launch = read('ios/FieldJob/LaunchScreen.storyboard');
  const [picture] = captured(launch, / image="(\w+)"/g);
  const ground = ['red', 'green', 'blue'].map(channel =>
    Math.round(launch.match(` ${channel}="(.+?)"`)[1] * 255),
  );

  expect(info.CFBundleDisplayName).toBe(displayName);
  // The App Store refuses any other size, and any transparency.
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
    1024,
    1024,
    PNG_WITHOUT_ALPHA,
  ]);
  expect(existsSync(fromApp(IMAGES, `${picture}.imageset`))).toBe(true);
  expect(ground).toEqual([...Buffer.from(mark.ground.slice(1), 'hex')]);
});

test('an iOS release is signed by the team in the environment', () => {
  expect(setting('DEVELOPMENT_TEAM')).toEqual(['$(FIELDJOB_APPLE_TEAM)']);
  expect(setting('CODE_SIGN_STYLE')).toEqual(['Automatic']);
  expect(plist.parse(read('ios/ExportOptions.plist'))).toEqual({
    method: 'app-store-connect',
    signingStyle: 'automatic',
  });
});

test('an iOS release allows no cleartext traffic', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
  });
  expect(
    setting('shellScript').filter(script => script.includes('NSAllows')),
  ).toEqual([expect.stringMatching(/^if \[ \S+CONFIGURATION\S+ = Debug \]/)]);
});
