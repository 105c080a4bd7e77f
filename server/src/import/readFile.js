import { readFile } from 'node:fs/promises';

const FILE_FAILURES = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
};

export const isWorkbook = file => /\.(xls[xm]?|ods|numbers)$/i.test(file);

export async function readBytes(file) {
  try {
    return await readFile(file);
  } catch (error) {
    throw new Error(
      `Cannot read ${file}: ${FILE_FAILURES[error.code] ?? error.message}.`,
    );
  }
}

export async function readTextFile(file, encoding) {
  const bytes = await readBytes(file);
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    // Unless it streams, Node 20 reads windows-1252's curly quotes and euro sign as control characters.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw new Error(
      `${file} is not ${encoding} text. Save it as "CSV UTF-8", or name its encoding: --encoding windows-1252 for Excel's plain "CSV", --encoding utf-16 for its "Unicode Text".`,
    );
  }
}
