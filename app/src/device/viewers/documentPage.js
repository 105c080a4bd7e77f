import { escapeHtml } from '../escapeHtml';
import { readDataUrl, readText } from './fileContents';

// This comes before the document's own markup, which cannot loosen the policy.
const HEAD = `<!doctype html>
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'; form-action 'none'">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<base target="_blank">
<style>
html { background: white; color: black; font: -apple-system-body; }
body { margin: 16px; font: 1rem/1.5 sans-serif; overflow-wrap: break-word; }
img { max-width: 100%; }
pre { white-space: pre-wrap; font-size: 0.875rem; }
</style>`;

// The policy stops these from loading, but not from connecting ahead of time.
const CONNECTING_TAGS = /<(?=(link|i?frame)\b)/gi;

const FORMATS = [
  {
    mimes: /^(text\/html|application\/xhtml\+xml)/,
    body: async uri => (await readText(uri)).replace(CONNECTING_TAGS, '<x-'),
  },
  {
    // In an img, an SVG can neither run script nor load anything.
    mimes: /^image\//,
    body: async (uri, mime) =>
      `<img alt="" src="${escapeHtml(await readDataUrl(uri, mime))}">`,
  },
  {
    mimes: /^(text\/|application\/(json|xml))/,
    body: async uri => `<pre>${escapeHtml(await readText(uri))}</pre>`,
  },
];

/** A document as one web page that runs nothing and fetches nothing. */
export const documentPage = async (uri, mime) => {
  const format = FORMATS.find(({ mimes }) => mimes.test(mime));
  if (!format) throw new Error(`A web view cannot show ${mime}.`);
  return HEAD + (await format.body(uri, mime));
};
