export { createPhoneDevice as createDevice } from './phone/phone-device';
