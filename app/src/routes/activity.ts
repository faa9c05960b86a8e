export { ActivityScreen as default } from '../features/community/activity-screen';
