import { readBlob } from './fileContents';

const DOWNLOAD_START_MS = 60_000;

export const openInOtherApp = async ({ uri, name }) => {
  // As plain bytes it can only be saved, never shown as a page on our origin.
  const blob = await readBlob(uri, 'application/octet-stream');
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
};
