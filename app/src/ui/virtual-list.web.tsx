// FlashList recycles rows out of document order, which Tab and screen readers follow. This list appends rows as
// they approach the viewport, and the browser skips the layout of those that are far from it.
import {
  memo,
  startTransition,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import type { VirtualListProps } from './virtual-list-props';

const INITIAL_ROW_COUNT = 8;
const SCROLLER_STYLE = { flex: 1, minHeight: 0, overflowX: 'hidden', overflowY: 'auto' } as const;
// The browser's work per frame grows with the number of skippable elements, so it skips groups of rows.
const GROUP_SIZE = 12;
const GROUP_STYLE = { display: 'grid', contain: 'content', containIntrinsicHeight: 'auto 500px' } as const;

/** A group in view must not be skippable: it would be blank for a frame whenever its screen is uncovered. */
function skipWhileOutOfView(group: HTMLDivElement): () => void {
  const observer = new IntersectionObserver((entries) => {
    if (group.checkVisibility()) group.style.contentVisibility = entries.at(-1)?.isIntersecting ? 'visible' : 'auto';
  });
  observer.observe(group);
  return () => observer.disconnect();
}

type CellProps<Item> = Pick<VirtualListProps<Item>, 'renderItem'> & { item: Item; index: number };

function Cell<Item>({ renderItem, item, index }: CellProps<Item>): ReactNode {
  return renderItem({ item, index });
}
const MemoizedCell = memo(Cell) as typeof Cell;

export function VirtualList<Item>({
  ref,
  data,
  renderItem,
  keyExtractor,
  numColumns = 1,
  contentContainerStyle,
  ListHeaderComponent,
  ListFooterComponent,
  ListEmptyComponent,
  onEndReached,
}: VirtualListProps<Item>): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const endRef = useRef<HTMLDivElement>(null);
  const [maxCount, setMaxCount] = useState(INITIAL_ROW_COUNT);
  const isComplete = maxCount >= data.length;

  useImperativeHandle(ref, () => ({
    scrollToTop() {
      setMaxCount(INITIAL_ROW_COUNT);
      scrollerRef.current?.scrollTo(0, 0);
    },
    scrollToEnd() {
      setMaxCount(Infinity);
      requestAnimationFrame(() => endRef.current?.scrollIntoView({ block: 'nearest' }));
    },
  }));

  // Half a screen at a time keeps each task short, whatever the height of the rows.
  const extendList = useEffectEvent(() => {
    if (isComplete || !scrollerRef.current) return onEndReached?.();
    const { clientHeight, scrollHeight } = scrollerRef.current;
    startTransition(() => setMaxCount(maxCount + (Math.ceil((maxCount * clientHeight) / scrollHeight / 2) || 1)));
  });
  // A new observer reports at once, so the list keeps growing while its end is near.
  useEffect(() => {
    const observer = new IntersectionObserver((entries) => entries.at(-1)?.isIntersecting && extendList(), {
      root: scrollerRef.current,
      rootMargin: '0px 0px 100%',
    });
    if (endRef.current) observer.observe(endRef.current);
    return () => observer.disconnect();
  }, [maxCount, data.length]);

  const groupStyle = { ...GROUP_STYLE, gridTemplateColumns: `repeat(${numColumns}, minmax(0, 1fr))` };
  const cells = data
    .slice(0, maxCount)
    .map((item, index) => (
      <MemoizedCell key={keyExtractor?.(item) ?? index} renderItem={renderItem} item={item} index={index} />
    ));
  return (
    <div ref={scrollerRef} style={SCROLLER_STYLE}>
      <View style={contentContainerStyle}>
        {ListHeaderComponent}
        {Array.from({ length: Math.ceil(cells.length / GROUP_SIZE) }, (_, groupIndex) => (
          <div key={groupIndex} ref={skipWhileOutOfView} style={groupStyle}>
            {cells.slice(groupIndex * GROUP_SIZE, (groupIndex + 1) * GROUP_SIZE)}
          </div>
        ))}
        <div ref={endRef} />
        {data.length === 0 && ListEmptyComponent}
        {isComplete && ListFooterComponent}
      </View>
    </div>
  );
}
