export { createBrowserDevice as createDevice } from './browser/browser-device';
