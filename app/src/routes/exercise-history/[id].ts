export { ExerciseHistoryScreen as default } from '../../features/progress/exercise-history-screen';
