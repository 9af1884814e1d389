import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsMotionReduced } from '@/packages/lib/reduced-motion';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';
import { AREA_HEIGHT } from '@/packages/sprites/garden-layout';

import { toPoints } from './geometry';

const AREA_HEIGHT_POINTS = toPoints(AREA_HEIGHT);
/** Art pixels between the status bar and the horizon. */
const SKY_HEIGHTS = { regular: 56, compact: 35 };
/** The offset reaches React in steps of this many points, so that scrolling seldom renders. */
const OFFSET_STEP = 96;
/** Points beyond each edge of the viewport in which areas are mounted. */
const OVERSCAN = 240;
/** Points below the status bar within which the header covers what stands on a row. */
const TOP_MARGIN = 124;
/** Points above the viewport's bottom edge that the panel and the Skip button cover. */
const BOTTOM_MARGIN = 88;
const FOLLOW_DELAY_AFTER_DRAG_MS = 15_000;

export interface SceneViewport {
  width: number;
  height: number;
  /** The horizon's distance from the top of the scene, in points. */
  skyHeight: number;
  isScrolled: boolean;
  firstAreaIndex: number;
  lastAreaIndex: number;
  centerAreaIndex: number;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Centers the scene row `y`. */
  scrollToRow: (y: number) => void;
  /** Centers the scene row `y` unless it is in view. */
  revealRow: (y: number) => void;
  /** Scrolls the scene row `y` out of the bottom `coveredHeight` points of the viewport. */
  revealRowAbove: (y: number, coveredHeight: number) => void;
  /** Like `revealRow`, but does nothing shortly after the user has scrolled. */
  followRow: (y: number) => void;
}

function useSkyHeight(): number {
  const isCompact = useIsCompactHeight();
  const insets = useSafeAreaInsets();
  return Math.round(insets.top) + toPoints(isCompact ? SKY_HEIGHTS.compact : SKY_HEIGHTS.regular);
}

export function useSceneViewport(areaCount: number): SceneViewport {
  const skyHeight = useSkyHeight();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const [{ width, height }, setSize] = useState({ width: 0, height: windowSize.height / 2 });
  const [steppedOffset, setSteppedOffset] = useState(0);
  const offsetRef = useRef(0);
  const scrollRef = useRef<ScrollView>(null);
  const lastDragTimeMsRef = useRef(0);
  useScrollToTop(scrollRef);

  const visibleTop = insets.top + TOP_MARGIN;
  const visibleBottom = height - BOTTOM_MARGIN;

  function getAreaIndex(contentY: number): number {
    const index = Math.floor((contentY - skyHeight) / AREA_HEIGHT_POINTS);
    return Math.min(Math.max(index, 0), areaCount - 1);
  }

  function getViewportY(y: number): number {
    return skyHeight + toPoints(y) - offsetRef.current;
  }

  function scrollToRow(y: number, viewportY = (visibleTop + visibleBottom) / 2): void {
    const isMeasured = width > 0;
    if (!isMeasured) return;
    const targetOffset = Math.max(0, Math.round(skyHeight + toPoints(y) - viewportY));
    // An animation over a long distance would mount every area on the way.
    const isNear = Math.abs(targetOffset - offsetRef.current) < 2 * AREA_HEIGHT_POINTS;
    scrollRef.current?.scrollTo({ y: targetOffset, animated: isNear && !isMotionReduced });
  }

  function revealRow(y: number): void {
    const viewportY = getViewportY(y);
    if (viewportY < visibleTop || viewportY > visibleBottom) scrollToRow(y);
  }

  function revealRowAbove(y: number, coveredHeight: number): void {
    if (getViewportY(y) > height - coveredHeight) scrollToRow(y, height - coveredHeight);
  }

  function followRow(y: number): void {
    if (Date.now() - lastDragTimeMsRef.current > FOLLOW_DELAY_AFTER_DRAG_MS) revealRow(y);
  }

  return {
    width,
    height,
    skyHeight,
    isScrolled: steppedOffset > 0,
    firstAreaIndex: getAreaIndex(steppedOffset - OVERSCAN),
    lastAreaIndex: getAreaIndex(steppedOffset + height + OVERSCAN),
    centerAreaIndex: getAreaIndex(steppedOffset + height / 2),
    scrollToRow,
    revealRow,
    revealRowAbove,
    followRow,
    scrollViewProps: {
      ref: scrollRef,
      scrollEventThrottle: 32,
      onLayout: ({ nativeEvent }) => setSize(nativeEvent.layout),
      onScroll({ nativeEvent: { contentOffset } }) {
        offsetRef.current = contentOffset.y;
        setSteppedOffset(Math.round(contentOffset.y / OFFSET_STEP) * OFFSET_STEP);
      },
      onScrollBeginDrag() {
        lastDragTimeMsRef.current = Date.now();
      },
    },
  };
}
