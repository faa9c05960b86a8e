export { DragList as ReorderableList } from './drag-list';
