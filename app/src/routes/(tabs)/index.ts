export { ExercisesScreen as default } from '../../features/exercises/exercises-screen';
