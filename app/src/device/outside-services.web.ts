export { BrowserGoogleButton as GoogleButton } from './browser/google-button';
export { startBrowserMonitor as startMonitor } from './browser/monitor';
