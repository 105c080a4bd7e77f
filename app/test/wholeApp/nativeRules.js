// What a browser forgives and a phone does not.
import { readFileSync } from 'node:fs';
import { StyleSheet } from 'react-native';

const [roleType] = readFileSync(
  require.resolve('react-native/Libraries/Components/View/ViewAccessibility'),
  'utf8',
).match(/export type Role =[^;]+/);
const ROLES = roleType.match(/(?<=')\w+(?=')/g);

const TEXT_HOSTS = ['Text', 'TextInput'];

const isText = value => typeof value === 'string';
const isFlag = value => typeof value === 'boolean';

// Android casts each of these, and crashes on any other type.
const PROP_RULES = {
  role: value => ROLES.includes(value),
  'aria-label': isText,
  'aria-valuetext': isText,
  accessibilityLabel: isText,
  accessibilityHint: isText,
  placeholder: isText,
  'aria-busy': isFlag,
  'aria-checked': isFlag,
  'aria-expanded': isFlag,
  'aria-selected': isFlag,
  disabled: isFlag,
  multiline: isFlag,
  accessibilityState: state =>
    Object.values(state).every(value => value === undefined || isFlag(value)),
  'aria-valuenow': Number.isInteger,
};

const badProps = props =>
  Object.entries(PROP_RULES)
    .filter(([name]) => props[name] !== undefined && props[name] !== null)
    .filter(([name, isValid]) => !isValid(props[name]))
    .map(([name]) => `${name}=${JSON.stringify(props[name])}`);

const CSS_ONLY = /\d(px|r?em|v[wh])$|^(calc|var)\(/;

const STYLES = jest.requireActual(
  'react-native/Libraries/Components/View/ReactNativeStyleAttributes',
).default;
// React Navigation sets `visibility` on every platform.
const STYLE_NAMES = new Set([...Object.keys(STYLES), 'visibility']);

const badStyles = ({ style }) =>
  Object.entries(StyleSheet.flatten(style) ?? {})
    .filter(([name, value]) => !STYLE_NAMES.has(name) || CSS_ONLY.test(value))
    .map(([name, value]) => `the style ${name}: ${value}`);

/** Every fault in a rendered tree of native views, in words. */
export const nativeFaults = ({ type, props, children }) => {
  const strings = (children ?? []).filter(isText);
  const views = (children ?? []).filter(child => !isText(child));
  return [
    ...badProps(props),
    ...badStyles(props),
    ...(TEXT_HOSTS.includes(type) ? [] : strings.map(text => `bare "${text}"`)),
  ]
    .map(fault => `${type} has ${fault}`)
    .concat(views.flatMap(nativeFaults));
};
