import { readFile } from '@dr.pogodin/react-native-fs';
import { documentPage } from '../../src/device/viewers/documentPage';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readFile: jest.fn() }));

const pageOf = (contents, mime) => {
  readFile.mockResolvedValue(contents);
  return documentPage('file:///documents/1', mime);
};

test('HTML comes after a policy that forbids every fetch', async () => {
  const page = await pageOf('<LINK rel="preconnect"><h1>Hi</h1>', 'text/html');
  expect(page).toMatch(/default-src 'none'.*<h1>Hi<\/h1>$/s);
  expect(page).not.toMatch(/<link/i);
});

test('text stays text', async () => {
  expect(await pageOf('a,</pre><b>', 'text/csv')).toContain(
    '<pre>a,&#60;/pre&#62;&#60;b&#62;</pre>',
  );
});

test('an SVG is shown as an image, where it cannot run script', async () => {
  expect(await pageOf('PHN2Zy8+', 'image/svg+xml')).toContain(
    '<img alt="" src="data:image/svg+xml;base64,PHN2Zy8+">',
  );
});

test('any other type is refused by name', async () => {
  await expect(pageOf('', 'application/zip')).rejects.toThrow(
    'application/zip',
  );
});
