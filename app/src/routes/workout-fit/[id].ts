export { FitScreen as default } from '../../features/workouts/fit-screen';
