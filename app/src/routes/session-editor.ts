export { SessionEditorScreen as default } from '../features/history/editor/editor-screen';
