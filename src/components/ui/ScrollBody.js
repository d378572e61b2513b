import { createContext, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';
import { SCREEN_MARGIN } from '../../theme/metrics';

/** Holds `scrollToView(view)` for the surrounding ScrollBody. */
export const ScrollToViewContext = createContext(null);

export function ScrollBody({ contentStyle, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top - SCREEN_MARGIN) });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </ScrollView>
  );
}
