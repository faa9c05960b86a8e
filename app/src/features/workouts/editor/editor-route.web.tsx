import { lazy, Suspense, type ReactNode } from 'react';
import { LoadingState } from '../../../ui/states';

// The drag list and Reanimated are a third of the web app's script, and only the editor needs them.
const EditorScreen = lazy(() => import('./editor-screen'));

export function EditorRoute(): ReactNode {
  return (
    <Suspense fallback={<LoadingState />}>
      <EditorScreen />
    </Suspense>
  );
}
