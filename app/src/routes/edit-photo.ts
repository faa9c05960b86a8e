import { deferScreen } from '../screens/defer-screen';

export default deferScreen('EditPhotoScreen');
