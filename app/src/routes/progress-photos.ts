export { ProgressPhotosScreen as default } from '../features/members/progress-photos-screen';
