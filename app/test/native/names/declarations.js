// What a library offers, read from its declaration files with Babel's parser.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, types } from '@babel/core';
import { inLibrary } from '../project';

const parserOpts = {
  plugins: [['typescript', { dts: true }]],
  errorRecovery: true,
};
const parsed = new Map();

export const nameOf = node => node?.name ?? node?.value;

// `declare module 'name' {}` wraps the whole of some files.
const unwrap = node =>
  types.isTSModuleDeclaration(node) && types.isStringLiteral(node.id)
    ? node.body.body
    : node;

const statementsOf = file => {
  if (!parsed.has(file)) {
    const source = readFileSync(file, 'utf8');
    const { program } = parseSync(source, { configFile: false, parserOpts });
    parsed.set(file, program.body.flatMap(unwrap));
  }
  return parsed.get(file);
};

const declarationFileAt = base =>
  ['.d.ts', '/index.d.ts']
    .map(ending => base.replace(/(\.d\.ts|\.js)$/, '') + ending)
    .find(existsSync);

const declarationFileOf = (specifier, from) => {
  if (specifier.startsWith('.')) {
    return declarationFileAt(path.resolve(from, '..', specifier));
  }
  const [, name, subpath] = specifier.match(/^((?:@[^/]+\/)?[^/]+)(.*)/);
  const manifest = inLibrary(name, 'package.json');
  if (!existsSync(manifest)) return undefined;
  const { exports, types: entry, main } = JSON.parse(readFileSync(manifest));
  const written = subpath
    ? (exports?.[`.${subpath}`]?.import?.types ?? `.${subpath}`)
    : (entry ?? main ?? 'index');
  return declarationFileAt(inLibrary(name, written));
};

// Each function below gives a list of declarations, as `{file, node}`.

const declaredIn = (file, statement, name) =>
  (statement.declarations ?? [statement])
    .filter(node => nameOf(node.id) === name)
    .map(node => ({ file, node }));

const localNamed = (file, name) =>
  statementsOf(file).flatMap(statement => {
    if (!types.isImportDeclaration(statement)) {
      return declaredIn(file, statement.declaration ?? statement, name);
    }
    const { source, specifiers } = statement;
    return specifiers
      .filter(({ local }) => local.name === name)
      .flatMap(({ imported }) =>
        exportOf(source.value, nameOf(imported) ?? 'default', file),
      );
  });

const exportedBy = (file, statement, name) => {
  const { type, source, declaration, specifiers } = statement;
  if (type === 'ExportAllDeclaration') {
    return name === 'default' ? [] : exportOf(source.value, name, file);
  }
  if (type === 'ExportDefaultDeclaration') {
    return name === 'default' ? [{ file, node: declaration }] : [];
  }
  if (type !== 'ExportNamedDeclaration') return [];
  if (declaration) return declaredIn(file, declaration, name);
  return specifiers
    .filter(({ exported }) => nameOf(exported) === name)
    .flatMap(({ local }) =>
      source
        ? exportOf(source.value, nameOf(local), file)
        : localNamed(file, local.name),
    );
};

export const exportOf = (specifier, name, from) => {
  const file = declarationFileOf(specifier, from);
  return (file ? statementsOf(file) : []).flatMap(statement =>
    exportedBy(file, statement, name),
  );
};

const childrenOf = node =>
  types.VISITOR_KEYS[node.type]
    .flatMap(key => node[key] ?? [])
    .concat(node.id?.typeAnnotation ?? [])
    .filter(child => child && child !== node.key && child !== node.id);

/** The name of a member that stands for any: `[key: string]: ...`. */
export const ANY_NAME = '*';

// An enum's members and a namespace's constants have an `id` in place of a `key`.
const memberName = node =>
  types.isTSIndexSignature(node) ? ANY_NAME : nameOf(node.key ?? node.id);

/** What a mention of a type or a value leads to, or nothing for any other node. */
const referredTo = (file, node) => {
  if (types.isIdentifier(node) && !node.typeAnnotation) {
    return localNamed(file, node.name);
  }
  if (types.isTSImportType(node)) {
    return exportOf(node.argument.value, nameOf(node.qualifier), file);
  }
  const namespace =
    types.isTSQualifiedName(node) &&
    statementsOf(file).find(({ specifiers }) =>
      specifiers?.some(({ local }) => local?.name === node.left.name),
    );
  return namespace?.source
    ? exportOf(namespace.source.value, node.right.name, file)
    : [];
};

/**
 * The members one step inside these declarations: an object's properties, a
 * component's props, or those of a function's arguments and result.
 */
export const membersOf = declarations => {
  const seen = new Set();
  const inside = ({ file, node }) => {
    if (seen.has(node)) return [];
    seen.add(node);
    const own = childrenOf(node).flatMap(child =>
      memberName(child)
        ? { name: memberName(child), file, node: child }
        : inside({ file, node: child }),
    );
    return [...own, ...referredTo(file, node).flatMap(inside)];
  };
  return declarations.flatMap(inside);
};
