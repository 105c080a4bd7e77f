// The native libraries, as Gradle and CocoaPods would find them.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  captured,
  filesUnder,
  fromApp,
  inLibrary,
  nativeLibraries,
  phoneCode,
  read,
  sorted,
} from './project';

const manifestOf = root => JSON.parse(read(root, 'package.json'));
const nameOf = root => manifestOf(root).name;

test('every native library autolinks on both platforms, from its one copy', () => {
  const { dependencies } = JSON.parse(
    execFileSync(
      process.execPath,
      [inLibrary('react-native/cli.js'), 'config'],
      { cwd: fromApp() },
    ),
  );
  const linked = Object.values(dependencies).filter(
    ({ platforms: { ios, android } }) =>
      existsSync(ios?.podspecPath) && existsSync(android?.sourceDir),
  );

  expect(linked.length).toBeGreaterThan(20);
  expect(sorted(linked.map(({ root }) => root))).toEqual(
    sorted(nativeLibraries),
  );
});

test('every native library is imported by the app, or needed by one that is', () => {
  const imported = captured(
    phoneCode,
    /(?:from|import) '((?:@[\w.-]+\/)?\w[\w.-]*)/g,
  );
  const peers = imported.flatMap(name =>
    Object.keys(manifestOf(inLibrary(name)).peerDependencies ?? {}),
  );

  expect(
    nativeLibraries
      .map(nameOf)
      .filter(name => ![...imported, ...peers].includes(name)),
  ).toEqual([]);
});

// They accept any version of Nitro, but compile only with a new enough one.
test.each(
  nativeLibraries
    .filter(root => existsSync(path.join(root, 'nitrogen')))
    .map(nameOf),
)('%s includes only headers that the installed Nitro has', name => {
  const offered = filesUnder(inLibrary('react-native-nitro-modules'), /\.hpp$/);
  const included = filesUnder(inLibrary(name), /\.(hpp|cpp|mm)$/).flatMap(
    file => captured(read(file), /#include <NitroModules\/(.+)>/g),
  );

  expect(included).not.toEqual([]);
  expect(offered.map(file => path.basename(file))).toEqual(
    expect.arrayContaining(sorted(included)),
  );
});
