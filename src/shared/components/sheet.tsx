import { TrueSheet } from '@lodev09/react-native-true-sheet';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { logError } from '@core/logging';
import { useThemeColors } from '@core/theme';

import { Text } from './text';

export interface SheetHandle {
  present(): void;
  /** Await this before navigating: on iOS, an unmounted sheet stays and blocks touches. */
  dismiss(): Promise<void>;
}

interface SheetProps {
  ref: Ref<SheetHandle>;
  title: string;
  headerAction?: ReactNode;
  /** Stays visible below the content, which scrolls on small screens. */
  footer?: ReactNode;
  isDismissible?: boolean;
  children: ReactNode;
}

/** A native bottom sheet sized to its content, which is mounted only while it is presented. */
export function Sheet({
  ref,
  title,
  headerAction,
  footer,
  isDismissible = true,
  children,
}: SheetProps): ReactElement {
  const colors = useThemeColors();
  const nativeSheetRef = useRef<TrueSheet>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  // A new object for each presentation, so a dismissal and a present in one batch still re-present.
  const [presentation, setPresentation] = useState<object | null>(null);
  const isPresented = presentation !== null;

  useImperativeHandle(ref, () => ({
    present(): void {
      Keyboard.dismiss();
      setPresentation((currentPresentation) => currentPresentation ?? {});
    },
    async dismiss(): Promise<void> {
      if (isPresented) {
        await nativeSheetRef.current?.dismiss();
      }
      setPresentation(null);
    },
  }));

  // Presents after the content has mounted, so the `auto` detent measures its final height.
  useEffect(() => {
    if (presentation) {
      nativeSheetRef.current?.present().catch((error: unknown) => {
        logError('TrueSheet.present failed', error);
        setPresentation(null);
      });
    }
  }, [presentation]);

  return (
    <TrueSheet
      ref={nativeSheetRef}
      detents={['auto']}
      // Without this, tall content pushes the footer off the screen instead of scrolling.
      style={{ flexShrink: 1 }}
      cornerRadius={28}
      backgroundColor={colors.card}
      backgroundStyle={{ backgroundColor: colors.card }}
      grabberOptions={{ color: colors.border, topMargin: 8, adaptive: false }}
      accessibilityOptions={{ paneTitle: title }}
      dismissible={isDismissible}
      scrollableRef={scrollViewRef}
      onDidDismiss={() => setPresentation(null)}
      footer={
        isPresented && footer ? <View className="bg-card px-4 pb-4 pt-2">{footer}</View> : undefined
      }
    >
      {isPresented && (
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <View className="px-4 pb-2 pt-5">
            <View className="mb-1 min-h-11 flex-row items-center justify-between gap-3">
              <Text variant="heading" role="heading" className="shrink py-1.5">
                {title}
              </Text>
              {headerAction}
            </View>
            {children}
          </View>
        </ScrollView>
      )}
    </TrueSheet>
  );
}
