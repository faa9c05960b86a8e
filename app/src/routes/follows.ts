export { FollowsScreen as default } from '../features/members/member-list-screens';
