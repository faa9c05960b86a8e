export { PhoneGoogleButton as GoogleButton } from './phone/google-button';
export { startPhoneMonitor as startMonitor } from './phone/monitor';
