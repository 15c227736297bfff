import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';

import { useReducedMotion } from '../useReducedMotion';
import { useServices } from '../useRuntime';

/** Scrolls to a part of a card: `initialPartId` once it is laid out, and any part on request. */
export function usePartScroll(initialPartId: string | undefined) {
  const { screenReader } = useServices();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const offsets = useRef(new Map<string, number>());
  const titleViews = useRef(new Map<string, View | null>());

  function scrollToPart(partId: string, animated = !isMotionReduced) {
    const titleView = titleViews.current.get(partId);
    if (titleView) screenReader.focusView(titleView);
    scrollRef.current?.scrollTo({ y: offsets.current.get(partId), animated });
  }

  /** The part must be a direct child of the scroll view. */
  function handlePartLayout(partId: string, { nativeEvent }: LayoutChangeEvent) {
    const isFirstLayout = !offsets.current.has(partId);
    offsets.current.set(partId, nativeEvent.layout.y);
    if (isFirstLayout && partId === initialPartId) scrollToPart(partId, false);
  }

  function setTitleView(partId: string, view: View | null) {
    titleViews.current.set(partId, view);
  }

  return { scrollRef, scrollToPart, handlePartLayout, setTitleView };
}
