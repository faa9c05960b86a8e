export { MemberSearchScreen as default } from '../features/members/member-list-screens';
