export { BlockedMembersScreen as default } from '../features/members/member-list-screens';
