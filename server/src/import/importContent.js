// An article or a document, from its own file. Its id is the file's name, so a later copy replaces it.
import { createHash } from 'node:crypto';
import { basename, parse } from 'node:path';
import { lookup } from 'mime-types';
import { LIMITS } from '#domain/limits';
import { isBlank } from '#domain/text';
import { tooLarge } from '../errors.js';
import { readBytes, readTextFile } from './readFile.js';

const DEFAULT_GROUP = 'General';
const OPENING_HEADING = /^\s*# +(.+)\s*/;

export async function importArticle(office, file, options) {
  if (lookup(file) === 'text/csv')
    throw new Error('Give articles as a .json file, or one as Markdown.');
  const markdown = (await readTextFile(file, options.encoding)).replace(
    /\r\n?/g,
    '\n',
  );
  if (isBlank(markdown)) throw new Error(`${file} is empty.`);
  const id = options.id ?? parse(file).name;
  const present = await office.find('articles', id);
  const article = {
    id,
    title:
      options.title ??
      OPENING_HEADING.exec(markdown)?.[1].trim() ??
      present?.title ??
      parse(file).name,
    category: options.category ?? present?.category ?? DEFAULT_GROUP,
    bodyMarkdown: markdown.replace(OPENING_HEADING, ''),
  };
  const { results } = await office.put('articles', [article], options);
  return results;
}

export async function putDocument(office, document, bytes, { dryRun } = {}) {
  const present = await office.find('documents', document.id);
  const defaults = {
    title: present?.title ?? parse(document.id).name,
    folder: present?.folder ?? DEFAULT_GROUP,
  };
  const { title = defaults.title, folder = defaults.folder } = document;
  const { results } = await office.put(
    'documents',
    [{ ...document, title, folder }],
    { dryRun },
  );
  if (present?.sha256 === createHash('sha256').update(bytes).digest('hex'))
    return results;

  if (!dryRun) await office.upload(document, bytes);
  return [{ id: document.id, outcome: present ? 'changed' : 'added' }];
}

export async function importDocument(office, file, options) {
  const bytes = await readBytes(file);
  if (bytes.length === 0) throw new Error(`${file} is empty.`);
  if (bytes.length > LIMITS.documentBytes)
    throw tooLarge('A document', LIMITS.documentBytes);
  const { id = basename(file), title, folder } = options;
  const mime = lookup(file) || 'application/octet-stream';
  return putDocument(office, { id, title, folder, mime }, bytes, options);
}
