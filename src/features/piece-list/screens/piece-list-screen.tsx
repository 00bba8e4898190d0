import { hide as hideSplashScreen } from 'expo-splash-screen';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AppScreenProps } from '@core/navigation';
import { IconButton } from '@shared/components';

import { ListContent } from '../components/list-content';
import { ListHeader } from '../components/list-header';
import { useHiddenPieceToast } from '../hooks/use-hidden-piece-toast';
import { usePieceList } from '../hooks/use-piece-list';

export function PieceListScreen({ navigation }: AppScreenProps<'PieceList'>): ReactElement {
  const insets = useSafeAreaInsets();
  const list = usePieceList();
  const isSettled = list.data !== null || list.isError;

  useHiddenPieceToast();

  useEffect(() => {
    if (isSettled) {
      hideSplashScreen();
    }
  }, [isSettled]);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ListHeader totals={list.totals} />
      {/* Before the list in source order, so keyboard focus reaches it without passing each row. */}
      <IconButton
        label="Add piece"
        icon={Plus}
        iconColor="accent-foreground"
        iconSize={30}
        className="absolute right-5 z-10 h-16 w-16 rounded-[22px] bg-accent"
        style={{ bottom: insets.bottom + 16, boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)' }}
        onPress={() => navigation.navigate('PieceEditor')}
      />
      <ListContent {...list} />
    </View>
  );
}
