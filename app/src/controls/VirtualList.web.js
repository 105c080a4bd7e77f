import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import {
  cloneElement,
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Dimensions, Keyboard } from 'react-native';

// Guesses for the first draw, which is corrected before it is painted.
const ROW_HEIGHT = 120;
const HEADING_HEIGHT = 44;
const SHARE_OF_WINDOW = 0.75;
const ROWS_AHEAD = 4;

// The header is row 0. It may hold a field or a sheet, so it is never let go.
const withHeader = range => [...new Set([0, ...defaultRangeExtractor(range)])];

const roomAbove = marginTop => (marginTop ? { marginTop } : undefined);

const Item = memo(({ item, renderItem }) => renderItem({ item }));

/**
 * As much of FlashList as List uses. FlashList itself lays the page out four
 * times to open in a browser, and this does so once.
 */
export const VirtualList = ({
  ref,
  data,
  renderItem,
  keyExtractor,
  getItemType,
  ListHeaderComponent: header,
  ListEmptyComponent: empty,
  contentContainerStyle: { paddingBottom },
  maintainVisibleContentPosition: { startRenderingFromBottom: isFromEnd },
  refreshControl,
  keyboardDismissMode,
  onEndReached,
}) => {
  const scroller = useRef(null);
  // Rows out of sight are drawn only for someone who is heading for them.
  const [isBrowsing, setBrowsing] = useState(false);
  // Unlike innerHeight, this does not lay the page out.
  const height = Dimensions.get('window').height * SHARE_OF_WINDOW;
  const getItemKey = useCallback(
    index =>
      index === 0 ? 'header' : keyExtractor(data[index - 1], index - 1),
    [data, keyExtractor],
  );
  const virtualizer = useVirtualizer({
    count: data.length + 1,
    getItemKey,
    getScrollElement: () => scroller.current,
    estimateSize: index => {
      if (index === 0) return 0;
      return getItemType(data[index - 1]) === 'heading'
        ? HEADING_HEIGHT
        : ROW_HEIGHT;
    },
    initialRect: { width: 0, height },
    rangeExtractor: withHeader,
    overscan: isBrowsing ? ROWS_AHEAD : 0,
    paddingEnd: paddingBottom,
    ...(isFromEnd && {
      anchorTo: 'end',
      followOnAppend: true,
      scrollEndThreshold: height / 2,
      initialOffset: data.length * ROW_HEIGHT,
    }),
  });
  const rows = virtualizer.getVirtualItems();
  const isNearEnd = rows.at(-1)?.index > data.length - 3 * ROWS_AHEAD;
  const roomBelow = virtualizer.getTotalSize() - (rows.at(-1)?.end ?? 0);

  const drag = () => {
    setBrowsing(true);
    if (keyboardDismissMode === 'on-drag') Keyboard.dismiss();
  };

  useImperativeHandle(ref, () => ({
    scrollToTop() {
      setBrowsing(false);
      if (virtualizer.scrollOffset > 0) virtualizer.scrollToOffset(0);
    },
    scrollToEnd: () => virtualizer.scrollToEnd(),
    scrollToIndex: ({ index }) =>
      virtualizer.scrollToIndex(index + 1, { align: 'start' }),
  }));
  useEffect(() => {
    if (isNearEnd) onEndReached?.();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- once for each nearing
  }, [isNearEnd, data.length]);

  const list = (
    <div
      ref={scroller}
      tabIndex={0}
      className="list"
      onTouchMove={drag}
      onWheel={drag}
      onKeyUp={({ key }) => key === 'Tab' && setBrowsing(true)}
    >
      {rows.map(({ key, index, start }, at) => (
        <div
          key={key}
          ref={virtualizer.measureElement}
          data-index={index}
          style={roomAbove(start - (rows[at - 1]?.end ?? 0))}
        >
          {index === 0 ? (
            header
          ) : (
            <Item item={data[index - 1]} renderItem={renderItem} />
          )}
        </div>
      ))}
      {data.length === 0 && empty}
      <div style={{ height: roomBelow }} />
    </div>
  );

  return refreshControl ? cloneElement(refreshControl, null, list) : list;
};
