export { default as EditorRoute } from './editor-screen';
