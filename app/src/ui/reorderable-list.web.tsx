import type { ReactNode } from 'react';
import { createChunkHook } from './chunk';
import type { DragListProps } from './drag-list';
import { LoadingState } from './states';

// The drag list and Reanimated are a quarter of the web app's script.
const useDragListChunk = createChunkHook(() => import('./drag-list'));

export function ReorderableList<Item extends { id: string }>(props: DragListProps<Item>): ReactNode {
  const DragList = useDragListChunk()?.DragList;
  return DragList ? <DragList {...props} /> : <LoadingState />;
}
