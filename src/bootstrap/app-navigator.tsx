import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { AppStackParamList } from '@core/navigation';
import { FONT_FAMILIES } from '@core/theme';
import { PersonalBestBoardScreen } from '@features/personal-best-board';
import { PieceDetailScreen } from '@features/piece-detail';
import { PieceEditorScreen } from '@features/piece-editor';
import { PieceListScreen } from '@features/piece-list';
import { SettingsScreen } from '@features/settings';
import { SplitTrendScreen } from '@features/split-trend';

import { useNavigationTheme } from './use-navigation-theme';
import { usePieceListLink } from './use-piece-list-link';

const Stack = createNativeStackNavigator<AppStackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerTitle: '',
  headerTitleAlign: 'center',
  // The family carries the weight; on Android, any other fontWeight selects the system font.
  headerTitleStyle: {
    fontFamily: FONT_FAMILIES['body-semibold'],
    fontSize: 17,
    fontWeight: 'normal',
  },
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
};

export function AppNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<AppStackParamList>();
  usePieceListLink(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen
          name="PieceList"
          component={PieceListScreen}
          options={{ headerShown: false }}
        />
        <Stack.Screen name="PersonalBestBoard" component={PersonalBestBoardScreen} />
        <Stack.Screen
          name="PieceEditor"
          component={PieceEditorScreen}
          options={({ route }) => ({
            presentation: 'modal',
            headerTitle: route.params?.mode === 'edit' ? 'Edit piece' : 'New piece',
            headerBackVisible: false,
          })}
        />
        <Stack.Screen name="PieceDetail" component={PieceDetailScreen} />
        <Stack.Screen name="SplitTrend" component={SplitTrendScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
