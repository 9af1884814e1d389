import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AREA_HEIGHT } from '@/packages/sprites/garden-layout';

import { toPoints } from './geometry';

const AREA_HEIGHT_POINTS = toPoints(AREA_HEIGHT);
/** The offset reaches React in steps of this many points, so that scrolling seldom renders. */
const OFFSET_STEP = 96;
/** Points beyond each edge of the viewport in which areas are mounted. */
const OVERSCAN = 240;
/** Points from the viewport's edges within which a row counts as out of view. */
const REVEAL_MARGIN = 110;
const FOLLOW_DELAY_AFTER_DRAG_MS = 15_000;

interface SceneViewport {
  width: number;
  isScrolled: boolean;
  firstAreaIndex: number;
  lastAreaIndex: number;
  centerAreaIndex: number;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Centers the scene row `y`. */
  scrollToRow: (y: number) => void;
  /** Centers the scene row `y` unless it is in view. */
  revealRow: (y: number) => void;
  /** Like `revealRow`, but does nothing shortly after the user has scrolled. */
  followRow: (y: number) => void;
}

export function useSceneViewport(skyHeight: number, areaCount: number): SceneViewport {
  const windowSize = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [{ width, height }, setSize] = useState({ width: 0, height: windowSize.height / 2 });
  const [offset, setOffset] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const lastDragTimeMs = useRef(0);
  useScrollToTop(scrollRef);

  function getAreaIndex(contentY: number): number {
    const index = Math.floor((contentY - skyHeight) / AREA_HEIGHT_POINTS);
    return Math.min(Math.max(index, 0), areaCount - 1);
  }

  function scrollToRow(y: number): void {
    const targetOffset = Math.max(0, Math.round(skyHeight + toPoints(y) - height / 2));
    // An animation over a long distance would mount every area on the way.
    const isNear = Math.abs(targetOffset - offset) < 2 * AREA_HEIGHT_POINTS;
    scrollRef.current?.scrollTo({ y: targetOffset, animated: isNear && !isMotionReduced });
  }

  function revealRow(y: number): void {
    const viewportY = skyHeight + toPoints(y) - offset;
    const isInView = viewportY > REVEAL_MARGIN && viewportY < height - REVEAL_MARGIN;
    if (!isInView) scrollToRow(y);
  }

  function followRow(y: number): void {
    if (Date.now() - lastDragTimeMs.current > FOLLOW_DELAY_AFTER_DRAG_MS) revealRow(y);
  }

  return {
    width,
    isScrolled: offset > 0,
    firstAreaIndex: getAreaIndex(offset - OVERSCAN),
    lastAreaIndex: getAreaIndex(offset + height + OVERSCAN),
    centerAreaIndex: getAreaIndex(offset + height / 2),
    scrollToRow,
    revealRow,
    followRow,
    scrollViewProps: {
      ref: scrollRef,
      scrollEventThrottle: 32,
      onLayout: ({ nativeEvent }) => setSize(nativeEvent.layout),
      onScroll: ({ nativeEvent }) =>
        setOffset(Math.round(nativeEvent.contentOffset.y / OFFSET_STEP) * OFFSET_STEP),
      onScrollBeginDrag() {
        lastDragTimeMs.current = Date.now();
      },
    },
  };
}
