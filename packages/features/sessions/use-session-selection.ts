import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { useIsMotionReduced } from '@/packages/lib/reduced-motion';

const SCROLL_MARGIN = 8;

/** Route parameters. Each navigation creates a new object, even for the same session. */
type SessionRequest = { sessionId?: string } | undefined;

interface SessionSelection {
  expandedId: string | undefined;
  setExpandedId: (sessionId: string | undefined) => void;
  scrollRef: RefObject<ScrollView | null>;
  onListLayout: (event: LayoutChangeEvent) => void;
}

/** Expands the session that an alert or the agent bar requests, and scrolls to the list once. */
export function useSessionSelection(request: SessionRequest): SessionSelection {
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  const scrolledRequestRef = useRef<SessionRequest>(undefined);
  const [listOffset, setListOffset] = useState<number>();
  const [selection, setSelection] = useState({ request, sessionId: request?.sessionId });

  useEffect(() => {
    const isPending = request?.sessionId !== undefined && request !== scrolledRequestRef.current;
    if (!isPending || listOffset === undefined) return;
    scrolledRequestRef.current = request;
    scrollRef.current?.scrollTo({ y: listOffset - SCROLL_MARGIN, animated: !isMotionReduced });
  }, [request, listOffset, isMotionReduced]);

  return {
    // A row that the user taps stays expanded until the next request.
    expandedId: selection.request === request ? selection.sessionId : request?.sessionId,
    setExpandedId: (sessionId) => setSelection({ request, sessionId }),
    scrollRef,
    onListLayout: (event) => setListOffset(event.nativeEvent.layout.y),
  };
}
