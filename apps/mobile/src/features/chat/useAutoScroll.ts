import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ChatRow } from '@/game/chatRows';

/** Within this distance of its end, in points, the list counts as being at the end. */
const END_DISTANCE = 80;
/** For 100 ms after its first layout, FlashList itself scrolls to the top of the last row. */
const INITIAL_SCROLL_DURATION_MS = 200;

/**
 * Keeps a list at its end until the player scrolls up, and returns there when they send a message.
 * FlashList's own threshold goes by distance alone, so a tall message or the keyboard defeats it.
 */
export function useAutoScroll(newestNumber: number | undefined, lastOutgoingId: string | undefined) {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const isFollowingRef = useRef(true);
  const isInitializedRef = useRef(false);
  const isDraggingRef = useRef(false);
  const previousOffsetRef = useRef(0);
  /** The newest sequence number when the player scrolled up; undefined while the list follows its end. */
  const [lastSeenNumber, setLastSeenNumber] = useState<number>();

  function scrollToEnd() {
    isFollowingRef.current = true;
    // FlashList's own scrollToEnd throws from a timer if the list unmounts first.
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function handleLoad() {
    setTimeout(() => {
      isInitializedRef.current = true;
      scrollToEnd();
    }, INITIAL_SCROLL_DURATION_MS);
  }

  /** A drag itself resizes the list, as it closes the keyboard and has new rows measured. */
  function handleResize() {
    if (isFollowingRef.current && !isDraggingRef.current) scrollToEnd();
  }

  function setIsDragging(isDragging: boolean) {
    isDraggingRef.current = isDragging;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isAtEnd = contentSize.height - layoutMeasurement.height - contentOffset.y <= END_DISTANCE;
    const isMovingUp = isInitializedRef.current && contentOffset.y < previousOffsetRef.current;
    previousOffsetRef.current = contentOffset.y;
    if (!isAtEnd && !isMovingUp) return;
    isFollowingRef.current = isAtEnd;
    setLastSeenNumber(isAtEnd ? undefined : (lastSeenNumber ?? newestNumber));
  }

  const handleSend = useEffectEvent(scrollToEnd);
  useEffect(() => {
    if (lastOutgoingId !== undefined) handleSend();
  }, [lastOutgoingId]);

  return {
    listProps: {
      ref: listRef,
      onLoad: handleLoad,
      onScroll: handleScroll,
      onScrollBeginDrag: () => setIsDragging(true),
      onScrollEndDrag: () => setIsDragging(false),
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
    lastSeenNumber,
    scrollToEnd,
  };
}
