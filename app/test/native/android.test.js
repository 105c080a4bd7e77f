// The Android project, held against the code and the installed libraries.
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { displayName, name as componentName } from '../../app.json';
import { palettes } from '../../src/theme/palettes';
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

const MAIN = 'android/app/src/main';
const KOTLIN = `${MAIN}/java/uk/fieldjob/app`;

// notifee ships its core compiled, so these are from its published manifest.
const NOTIFEE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

const NEEDED_BY_LIBRARIES = {
  ACCESS_NETWORK_STATE: 'netinfo hears of the connection',
  ACCESS_NOTIFICATION_POLICY: 'notifee shows banners on Xiaomi phones',
  BROADCAST_CLOSE_SYSTEM_DIALOGS: 'notifee closes the tray, up to Android 11',
  VIBRATE: 'a notification buzzes',
  WAKE_LOCK: "the service's task keeps running",
};

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => ['uses-permission', 'service', 'string'].includes(name),
});
const xml = (...parts) => parser.parse(read(...parts));
const permissionsIn = (file, isWanted = () => true) =>
  (xml(file).manifest['uses-permission'] ?? [])
    .filter(isWanted)
    .map(({ name }) => name.split('.').at(-1));

const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const { application } = xml(MANIFEST).manifest;
const appGradle = read('android/app/build.gradle');
const serviceTypes = captured(phoneCode, /FOREGROUND_SERVICE_TYPE_(\w+)/g);

test('every path in the Gradle files exists', () => {
  const paths = [
    'android/settings.gradle',
    'android/build.gradle',
    'android/app/build.gradle',
  ].flatMap(file =>
    captured(read(file), /["']((?:\.\.|\$\w+)\/[^"']+)["']/g).map(written =>
      fromApp(
        path.dirname(file),
        written
          .replace('$nodeModules', inLibrary())
          .replace('$rootDir', fromApp('android'))
          .replace('%OS-BIN%', 'linux64-bin'),
      ),
    ),
  );

  expect(paths).toEqual(
    expect.arrayContaining([inLibrary(), fromApp('../domain/src')]),
  );
  expect(paths.filter(each => !existsSync(each))).toEqual([]);
});

test('every resource and class that the project or the code names exists', () => {
  const resources = filesUnder(`${MAIN}/res`, /\.xml$/);
  const defined = resources.flatMap(file => {
    const [kind] = path.basename(path.dirname(file)).split('-');
    if (kind !== 'values') return `${kind}/${path.basename(file, '.xml')}`;
    return captured(read(file), /<((?:color|string|style) name="\w+)/g).map(
      tag => tag.replace(' name="', '/'),
    );
  });
  const sources = [MANIFEST, ...resources, ...filesUnder(KOTLIN, /\.kt$/)]
    .map(file => read(file))
    .join('\n');
  const named = [
    ...captured(sources, /[">]@(\w+\/\w+)/g),
    ...captured(sources, /\bR\.(\w+\.\w+)/g).map(id => id.replace('.', '/')),
    ...captured(phoneCode, /smallIcon: '(\w+)'/g).map(id => `drawable/${id}`),
  ];

  // AppCompat defines the abc_ resources.
  expect(sorted(named.filter(id => !id.includes('/abc_')))).toEqual(
    sorted(defined),
  );
  for (const { name } of [application, application.activity]) {
    expect(read(KOTLIN, `${name.slice(1)}.kt`)).toContain(
      `class ${name.slice(1)} `,
    );
  }
});

test("the SDK, NDK and Kotlin versions are React Native's own", () => {
  const wanted = read(inLibrary('react-native/gradle/libs.versions.toml'));
  const ours = read('android/build.gradle');
  const tools = 'minSdk targetSdk compileSdk buildTools ndk kotlin'.split(' ');
  const versionsIn = text =>
    tools.map(tool => text.match(`${tool}(?:Version)? = "?([\\d.]+)`)[1]);

  expect(versionsIn(ours)).toEqual(versionsIn(wanted));
});

test('Android is asked for the permissions that the code uses, and no other', () => {
  const used = sorted([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'FOREGROUND_SERVICE',
    ...serviceTypes.map(type => `FOREGROUND_SERVICE_${type}`),
    ...captured(phoneCode, /\bANDROID\.(\w+)/g),
  ]);
  const removed = permissionsIn(MANIFEST, ({ node }) => node === 'remove');
  const brought = nativeLibraries
    .map(root => path.join(root, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(file => permissionsIn(file))
    .concat(NOTIFEE_PERMISSIONS);

  expect(sorted(permissionsIn(MANIFEST, ({ node }) => !node))).toEqual(used);
  expect(sorted(brought.filter(name => !used.includes(name)))).toEqual(
    sorted([...removed, ...Object.keys(NEEDED_BY_LIBRARIES)]),
  );
});

test('the one service has the types that the code starts it with', () => {
  const camelCase = name =>
    name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

  expect(application.service).toEqual([
    {
      name: 'app.notifee.core.ForegroundService',
      exported: 'false',
      foregroundServiceType: serviceTypes.map(camelCase).join('|'),
      // notifee declares it as a shortService, which Android ends in 3 minutes.
      replace: 'android:foregroundServiceType',
    },
  ]);
});

test('Kotlin makes the channels, module and root view that the code names', () => {
  const [constant] = captured(phoneCode, /BuildSettings\??\.(\w+)/g);

  expect(
    captured(read(KOTLIN, 'MainApplication.kt'), /createChannel\("(\w+)/g),
  ).toEqual(captured(phoneCode, /channelId: '(\w+)'/g));
  expect(captured(phoneCode, /NativeModules\.(\w+)/g)).toEqual(
    captured(read(KOTLIN, 'BuildSettingsPackage.kt'), /NAME = "(\w+)"/g),
  );
  expect(read(KOTLIN, 'BuildSettingsPackage.kt')).toContain(`"${constant}" to`);
  expect(read(KOTLIN, 'MainActivity.kt')).toContain(`= "${componentName}"`);
});

test("Android is given the theme's fonts, and no other", () => {
  const [assets] = captured(appGradle, /assets\.srcDirs \+= file\("(.+)"\)/g);
  const shipped = readdirSync(fromApp('android/app', assets, 'fonts'));

  expect(shipped.filter(name => name.endsWith('.ttf'))).toEqual(appFonts);
});

test("Android shows the app's name, icon and launch screen", () => {
  const res = name => read(MAIN, 'res', name);

  expect(application).toMatchObject({
    label: '@string/app_name',
    icon: '@mipmap/ic_launcher',
    activity: { theme: '@style/LaunchTheme' },
  });
  expect(res('values/strings.xml')).toContain(`"app_name">${displayName}<`);
  expect(res('values/styles.xml')).toContain('>@drawable/launch_screen<');
  expect(res('drawable/ic_notification.xml')).toContain(mark.outline);
  expect(res('values/colors.xml')).toContain(`"primary">${mark.ground}<`);
  expect(mark.ground).toBe(palettes.light.colors.primary.toUpperCase());
});

test('an Android release is signed from the environment, or not at all', () => {
  expect(captured(appGradle, /^ +((?:store|key)[A-Z]\w+ .+)/gm)).toEqual([
    'keyAlias setting("FIELDJOB_KEY_ALIAS")',
    'keyPassword setting("FIELDJOB_KEY_PASSWORD")',
    'storeFile file(keystore)',
    'storePassword setting("FIELDJOB_KEYSTORE_PASSWORD")',
  ]);
  expect(appGradle).toContain('keystore = setting("FIELDJOB_KEYSTORE")');
  expect(appGradle).toContain('System.getenv(name)');
  expect(captured(appGradle, /signingConfig = (.+)/g)).toEqual([
    'signingConfigs.findByName("release")',
  ]);
});

test('an Android release allows no cleartext traffic', () => {
  const policy = `${application.networkSecurityConfig.slice(1)}.xml`;

  expect(xml(MAIN, 'res', policy)['network-security-config']).toEqual({
    'base-config': { cleartextTrafficPermitted: 'false' },
  });
});

test('Back reaches JavaScript, with predictive back and without', () => {
  const reactActivity = read(
    inLibrary('react-native/ReactAndroid/src/main/java'),
    'com/facebook/react/ReactActivity.java',
  );

  // React Native listens from Android 16, where the system insists. Opting in
  // would leave Android 13 to 15 with no listener, so Back would close the app.
  expect(reactActivity).toMatch(/isAtLeastTargetSdk36.+\n.+addCallback/);
  expect(read(MANIFEST)).not.toContain('enableOnBackInvokedCallback');
  expect(read(KOTLIN, 'MainActivity.kt')).not.toMatch(/BackPressed/);
});
