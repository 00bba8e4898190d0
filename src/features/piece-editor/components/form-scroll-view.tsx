import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useMemo,
  useRef,
} from 'react';
import { type HostInstance, View } from 'react-native';
import Animated, { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';

/** Room for the label above an input, and for its error or the next row below it. */
const MARGIN_ABOVE = 40;
const MARGIN_BELOW = 56;

interface FormScroll {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  /** Keeps `input` in view through layout changes, until the returned function is called. */
  keepInputVisible: (input: HostInstance | null) => () => void;
}

const FormScrollContext = createContext<FormScroll | null>(null);

export function useFormScroll(): FormScroll {
  const formScroll = useContext(FormScrollContext);
  if (!formScroll) {
    throw new Error('useFormScroll requires a FormScrollView ancestor');
  }
  return formScroll;
}

export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const contentRef = useRef<View>(null);
  const inputRef = useRef<HostInstance>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const scrollToInput = useCallback(() => {
    // Window coordinates include the transforms that position sortable rows; measureLayout's do not.
    contentRef.current?.measureInWindow((_contentX, contentY) => {
      inputRef.current?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
        const { top, height } = viewportRef.current;
        const maxTop = inputY - contentY - MARGIN_ABOVE;
        const minTop = inputY - contentY + inputHeight + MARGIN_BELOW - height;
        const nextTop = Math.max(0, Math.min(maxTop, Math.max(minTop, top)));
        if (height > 0 && nextTop !== top) {
          scrollViewRef.current?.scrollTo({ y: nextTop });
        }
      });
    });
  }, [scrollViewRef]);

  const formScroll = useMemo<FormScroll>(
    () => ({
      scrollViewRef,
      keepInputVisible: (input) => {
        inputRef.current = input;
        scrollToInput();
        return () => {
          if (inputRef.current === input) {
            inputRef.current = null;
          }
        };
      },
    }),
    [scrollViewRef, scrollToInput],
  );

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToInput();
      }}
      onContentSizeChange={scrollToInput}
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-4 pb-5 pt-1">
        <FormScrollContext value={formScroll}>{children}</FormScrollContext>
      </View>
    </Animated.ScrollView>
  );
}
