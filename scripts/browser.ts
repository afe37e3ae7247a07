import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The machine's own Chromium or Chrome. Without one, Playwright uses the browser that it downloaded. */
export const systemBrowser: string | undefined =
  process.env.CHROME_PATH ??
  BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);

export const launchOptions: LaunchOptions = {
  executablePath: systemBrowser,
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
