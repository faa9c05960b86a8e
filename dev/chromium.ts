import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';
import { loadEnvironment } from './environment';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
} satisfies BrowserContextOptions;

export function getChromiumOptions(): LaunchOptions {
  const executablePath = loadEnvironment().chromiumPath ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('Chromium was not found. Put `chromium` on PATH, or set CHROMIUM_PATH.');
  return { executablePath };
}
