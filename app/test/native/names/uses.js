// What a source file asks of its libraries, traced with Babel.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import { nameOf } from './declarations';

const programOf = (file, source = readFileSync(file, 'utf8')) => {
  const options = { configFile: false, parserOpts: { plugins: ['jsx'] } };
  let program;
  traverse(parseSync(source, options), {
    Program: found => {
      program = found;
    },
  });
  program.setData('file', file);
  return program;
};

/** The file of ours that an import names, if it names one. */
const importedFile = statement => {
  const from = statement.scope.path.getData('file');
  const file = path.resolve(from, '..', `${statement.node.source.value}.js`);
  return existsSync(file) ? file : undefined;
};

/** What an import leads to, past any file of ours that only passes it on. */
const libraryOf = statement => {
  const file = importedFile(statement);
  const passedOn = /^export \{[^}]+\} from '(.+)';\s*$/;
  return file
    ? readFileSync(file, 'utf8').match(passedOn)?.[1]
    : statement.node.source.value;
};

const bindingOf = identifier =>
  identifier.scope.getBinding(identifier.node.name);

/** The expression that a name was declared with, here or in another of our files. */
const definitionOf = identifier => {
  const declared = identifier.isIdentifier() && bindingOf(identifier)?.path;
  if (!declared) return undefined;
  if (declared.node.id?.name) return declared.get('init');
  const file =
    declared.isImportSpecifier() && importedFile(declared.parentPath);
  if (!file) return undefined;
  const { name } = declared.node.imported;
  return programOf(file).scope.getBinding(name)?.path.get('init');
};

/** What each call of a local function passes for one of its parameters. */
const argumentsFor = ({ parentPath: owner, key }) => {
  const holder = owner.parentPath;
  if (!holder.isVariableDeclarator()) return [];
  return bindingOf(holder.get('id'))
    .referencePaths.filter(reference => reference.key === 'callee')
    .flatMap(({ parentPath: call }) => call.get('arguments')[key] ?? []);
};

/** The methods called on anything but an import itself. */
const methodsCalledIn = program => {
  const methods = [];
  program.traverse({
    'MemberExpression|OptionalMemberExpression': ({ key, node, scope }) => {
      const isImport = scope.getBinding(node.object.name)?.kind === 'module';
      if (key === 'callee' && !node.computed && !isImport) {
        methods.push(node.property);
      }
    },
  });
  return methods;
};

const PASSES_ITS_VALUE_ON =
  /^(Await|Conditional|Logical)Expression$|^JSXExpressionContainer$/;

/**
 * Each use is a chain such as `['react-native-pdf', 'default', 'source', 'uri']`:
 * the library, its export, then each member, option, prop or part of a result.
 */
export const usesIn = (file, source, isLibrary) => {
  const program = programOf(file, source);
  const chains = [];
  const traced = new Set();
  const note = (chain, key) => {
    chains.push([...chain, nameOf(key)]);
    traced.add(key);
    return chains.at(-1);
  };

  // A value from the library is given a name, or taken apart.
  const bind = (pattern, chain) => {
    if (pattern?.isIdentifier()) {
      bindingOf(pattern).referencePaths.forEach(each => follow(each, chain));
    } else if (pattern?.isArrayPattern()) {
      pattern.get('elements').forEach(element => bind(element, chain));
    } else if (pattern?.isObjectPattern()) {
      for (const each of pattern.get('properties')) {
        if (each.node.key) bind(each.get('value'), note(chain, each.node.key));
      }
    }
  };

  // A value of ours goes to the library. `passed` holds a helper's arguments.
  const give = (value, chain, passed = new Map()) => {
    const giveAll = values => values.forEach(each => give(each, chain, passed));
    if (!value?.node) return;
    if (value.isObjectExpression()) {
      giveAll(value.get('properties'));
    } else if (value.isObjectProperty({ computed: false })) {
      give(value.get('value'), note(chain, value.node.key), passed);
    } else if (value.isJSXAttribute()) {
      give(value.get('value'), note(chain, value.node.name), passed);
    } else if (value.isFunction()) {
      bind(value.get('params')[0], chain);
    } else if (value.isIdentifier() && bindingOf(value)?.kind === 'param') {
      const { path: parameter } = bindingOf(value);
      if (parameter.isIdentifier()) {
        giveAll(passed.get(parameter.node) ?? argumentsFor(parameter));
      }
    } else if (value.isIdentifier()) {
      give(definitionOf(value), chain, passed);
    } else if (value.isCallExpression()) {
      const helper = definitionOf(value.get('callee'));
      if (!helper?.isArrowFunctionExpression()) return;
      const given = value
        .get('arguments')
        .map((argument, index) => [helper.node.params[index], [argument]]);
      give(helper.get('body'), chain, new Map([...passed, ...given]));
    } else {
      const parts = ['argument', 'expression', 'consequent', 'alternate'];
      giveAll([...parts, 'right'].map(part => value.get(part)));
    }
  };

  // A value from the library is put to use.
  const follow = ({ key, parent, parentPath: user }, chain) => {
    if (key === 'object' && !parent.computed) {
      const isThen = parent.property.name === 'then';
      follow(user, isThen ? chain : note(chain, parent.property));
    } else if (key === 'callee') {
      user.get('arguments').forEach(argument => give(argument, chain));
      follow(user, chain);
    } else if (user.isJSXOpeningElement()) {
      user.get('attributes').forEach(attribute => give(attribute, chain));
    } else if (key === 'init') {
      bind(user.get('id'), chain);
    } else if (key !== 'test' && PASSES_ITS_VALUE_ON.test(parent.type)) {
      follow(user, chain);
    }
  };

  for (const statement of program.get('body')) {
    const library = statement.isImportDeclaration() && libraryOf(statement);
    if (!library || !isLibrary(library)) continue;
    for (const specifier of statement.get('specifiers')) {
      const exported = specifier.node.imported ?? { name: 'default' };
      bind(specifier.get('local'), note([library], exported));
    }
  }

  const untracedCalls = methodsCalledIn(program)
    .filter(method => !traced.has(method))
    .map(nameOf);
  return { chains, untracedCalls };
};
