export { NewPostScreen as default } from '../features/community/new-post-screen';
