export { PhotoScreen as default } from '../../features/community/photo-screen';
