import {devices} from '@playwright/test';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

function chromiumPath() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(folder, name)),
    );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(path => existsSync(path));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions = {
  executablePath: chromiumPath(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--use-fake-device-for-media-stream',
  ],
};

// Without a graphics card every pixel is drawn by the processor, so keep them few.
export const PHONE = {...devices['Pixel 7'], deviceScaleFactor: 1};
