export { ChangePasswordScreen as default } from '../features/account/credential-screens';
