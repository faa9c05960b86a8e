export { EditorRoute as default } from '../features/workouts/editor/editor-route';
