// A double offers whatever it is told to, so this asks the installed libraries.
import path from 'node:path';
import moment from 'moment';
import { ANY_NAME, exportOf, membersOf } from './names/declarations';
import { usesIn } from './names/uses';
import {
  captured,
  fromApp,
  nativeLibraries,
  phoneCode,
  phoneFiles,
  read,
} from './project';

const DEVICE = fromApp('src/device');

// Their builders and generics cannot be followed by name. The browser tests run both.
const UNFOLLOWED = /gesture-handler|reanimated/;

const LANGUAGE_NAMES = [Array, Date, JSON, Map, Math, Number, Object]
  .concat(Promise, RegExp, Set, String)
  .flatMap(type => [type, type.prototype ?? {}])
  .flatMap(Object.getOwnPropertyNames);
const REACT_NAMES = ['key', 'ref', 'nativeEvent'];
const EVERYDAY_NAMES = [
  ...LANGUAGE_NAMES,
  ...Object.keys(moment.fn),
  ...captured(phoneCode, /(\w+):/g),
];

const UNDECLARED = [
  // Our own Kotlin, which android.test.js checks.
  'react-native.NativeModules.BuildSettings',
  // Listed in its propTypes.
  'react-native-pdf.default.accessibilityLabel',
];

const isNative = specifier =>
  !UNFOLLOWED.test(specifier) &&
  nativeLibraries.some(root =>
    `/${specifier}/`.startsWith(`${root.split('node_modules').at(-1)}/`),
  );

const isWithin = (declarations, [name, ...rest]) => {
  if (!name) return declarations.length > 0;
  const members = membersOf(declarations);
  const named = members.filter(member => member.name === name);
  return named.length > 0
    ? isWithin(named, rest)
    : [...LANGUAGE_NAMES, ...REACT_NAMES].includes(name) ||
        members.some(member => member.name === ANY_NAME);
};

const isOffered = ([library, exported, ...names]) =>
  UNDECLARED.includes([library, exported, names[0]].join('.')) ||
  isWithin(exportOf(library, exported), names);

const namesAnywhereIn = declarations => {
  const found = new Map();
  let level = declarations;
  while (level.length > 0) {
    level = membersOf(level).filter(({ node }) => !found.has(node));
    level.forEach(({ node, name }) => found.set(node, name));
  }
  return [...found.values()];
};

/** A method on a value that cannot be traced must be somewhere in the file's libraries. */
const unknownMethods = ({ chains, untracedCalls }) => {
  const foreign = untracedCalls.filter(name => !EVERYDAY_NAMES.includes(name));
  if (foreign.length === 0 || !chains.some(([from]) => isNative(from)))
    return [];
  const offered = namesAnywhereIn(
    chains.flatMap(([from, name]) => exportOf(from, name)),
  );
  return foreign.filter(name => !offered.includes(name));
};

const unknownNames = (file, source = read(file)) => {
  const isAdapter = file.startsWith(DEVICE);
  const uses = usesIn(
    file,
    source,
    library => isNative(library) || (isAdapter && library === 'react-native'),
  );
  return [
    ...uses.chains
      .filter(chain => !isOffered(chain))
      .map(chain => chain.slice(1).join('.')),
    ...(isAdapter ? unknownMethods(uses) : []),
  ];
};

test('every function, option and prop that the app uses is in the installed library', () => {
  const faults = phoneFiles.flatMap(file =>
    unknownNames(file).map(name => `${path.basename(file)}: ${name}`),
  );

  expect(faults).toEqual([]);
});

test.each([
  ['function', 'secrets.js', 'resetGenericPassword'],
  ['function', 'location/watch.js', 'clearWatch'],
  ['function', 'links.js', 'openURL'],
  ['function', 'viewers/otherApps.js', 'actionViewIntent'],
  ['method of a result', 'media/Viewfinder.js', 'toImageAsync'],
  ['method of an untraced value', 'media/images.js', 'cropAsync'],
  ['part of a result', 'media/picker.js', 'errorMessage'],
  ['constant', 'permissions/system.js', 'RECORD_AUDIO'],
  ['option', 'files.js', 'cacheable'],
  ['option', 'media/Viewfinder.js', 'maxFileSize'],
  ['option in a constant', 'location/watch.js', 'maximumAge'],
  ['option passed to a helper', 'media/picker.js', 'selectionLimit'],
  ['option passed to another file', 'foregroundService.js', 'onlyAlertOnce'],
  ['prop', 'media/Viewfinder.js', 'enableNativeZoomGesture'],
  ['prop', 'viewers/PdfViewer.js', 'trustAllCerts'],
  ['prop', 'viewers/VideoPlayer.js', 'ignoreSilentSwitch'],
  ['prop', 'viewers/WebDocument.js', 'javaScriptEnabled'],
  ['prop', 'map/StreetMap.js', 'pitchEnabled'],
  ['spread prop', 'dateTime/DateTimeInput.js', 'minimumDate'],
  ['prop', '../controls/Screen.js', 'keyboardVerticalOffset'],
])('a misspelt %s in %s is caught', (kind, adapter, name) => {
  const file = path.join(DEVICE, adapter);
  const misspelt = name.slice(0, -1);

  expect(
    unknownNames(file, read(file).replaceAll(name, misspelt)),
  ).toContainEqual(expect.stringMatching(`\\b${misspelt}$`));
});
