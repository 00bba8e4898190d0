import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@core/navigation';

import { Text } from './text';

const LARGE_TITLE_HEIGHT = 44;

interface ScrollScreenProps {
  title: string;
  subtitle?: string;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** A screen with a large title, which moves into the native header once it scrolls out of view. */
export function ScrollScreen({
  title,
  subtitle,
  footer,
  scrollViewRef,
  children,
}: ScrollScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [isTitleScrolledOut, setIsTitleScrolledOut] = useState(false);

  useEffect(() => {
    navigation.setOptions({ headerTitle: isTitleScrolledOut ? title : '' });
  }, [navigation, isTitleScrolledOut, title]);

  return (
    <View className="flex-1 bg-background">
      <ScrollView
        ref={scrollViewRef}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsTitleScrolledOut(nativeEvent.contentOffset.y > LARGE_TITLE_HEIGHT)
        }
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View className="grow px-4 pb-5">
          <View className="px-1">
            <Text variant="title" role="heading">
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
          </View>
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View
          className="border-t border-border px-4 pt-2.5"
          style={{ paddingBottom: Math.max(insets.bottom, 12) }}
        >
          {footer}
        </View>
      )}
    </View>
  );
}
