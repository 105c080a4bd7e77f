// Remakes the README's pictures from the demo company and the browser build.
import path from 'node:path';
import { launchBrowser } from '../e2e/support/browser.js';
import { answerRoutinely, openForm } from '../e2e/support/forms.js';
import { newPhone } from '../e2e/support/phone.js';
import { WEB_ROOT } from '../server/src/cli/serve.js';
import { startDemo } from '../server/src/demo/startDemo.js';
import { makeFolder, removeFolder } from '../server/test/support/server.js';
import { root } from './lib/bundle.js';

// Long enough for a sheet to rise, and for the buttons to stop resting.
const SETTLE_MS = 1000;

async function takePictures(phone) {
  const { page } = phone;
  const picture = async name => {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: path.join(root, `docs/screenshots/${name}.png`),
    });
  };

  await phone.open();
  await phone.tap('Try the demo');
  await phone.see('Next job');
  await picture('today');

  await phone.text('Urgent').first().tap();
  await phone.tap('Start travel');
  await phone.tap('No');
  await phone.seeNo('Undo');
  await picture('travelling');

  await openForm(phone, 'Risk assessment');
  await answerRoutinely(phone, { hazardsPresent: 'Yes' });
  await phone.tap('Dust');
  await picture('risk');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap('Back');

  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.tap('Find a ticket');
  await picture('tickets');
}

const dataDir = await makeFolder();
const demo = await startDemo({ dataDir, port: 0, webRoot: WEB_ROOT });
const browser = await launchBrowser();
try {
  await takePictures(await newPhone(browser, demo.url));
} finally {
  await browser.close();
  await demo.close();
  await removeFolder(dataDir);
}
