import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--use-fake-device-for-media-stream',
  // Nothing that a test does can reach another machine.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

/** CHROMIUM_PATH, else one on the PATH, else Playwright's own. */
export const chromiumPath = () =>
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap(folder => COMMANDS.map(command => path.join(folder, command)))
    .find(existsSync) ??
  chromium.executablePath();

export const launchBrowser = () =>
  chromium.launch({ executablePath: chromiumPath(), args: FLAGS });
