import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '../../ui/theme';

interface PlayerPageProps {
  currentRowRef: RefObject<View | null>;
  /** Changes with the exercise. */
  exerciseKey: string;
  /** Changes whenever the current row moves or can have been covered. */
  rowKey: string;
  children: ReactNode;
}

/** Keeps the row of the next set in view. A new exercise also scrolls back up, as far as that allows. */
export function PlayerPage({ currentRowRef, exerciseKey, rowKey, children }: PlayerPageProps): ReactNode {
  const frameRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const shownExerciseKey = useRef(exerciseKey);

  useEffect(() => {
    const isNewExercise = shownExerciseKey.current !== exerciseKey;
    shownExerciseKey.current = exerciseKey;
    const row = currentRowRef.current;
    if (!row && isNewExercise) scrollRef.current?.scrollTo({ y: 0 });
    frameRef.current?.measureInWindow((_frameLeft, frameTop, _frameWidth, frameHeight) =>
      row?.measureInWindow((_rowLeft, rowTop, _rowWidth, rowHeight) => {
        const hiddenHeight = rowTop + rowHeight - (frameTop + frameHeight);
        if (hiddenHeight > 0 || isNewExercise)
          scrollRef.current?.scrollTo({ y: Math.max(0, scrollOffset.current + hiddenHeight) });
      }),
    );
  }, [currentRowRef, exerciseKey, rowKey]);

  return (
    <View ref={frameRef} collapsable={false} style={layout.fill}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
        scrollEventThrottle={100}
        onScroll={(event) => void (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
    </View>
  );
}
