import { useTrueSheet } from '@lodev09/react-native-true-sheet';
import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { PIECE_LIST_URL } from '@core/linking';
import { logError } from '@core/logging';
import type { AppStackParamList } from '@core/navigation';

/** Returns to the list when the running app receives PIECE_LIST_URL. A launch starts there anyway. */
export function usePieceListLink(navigation: NavigationContainerRef<AppStackParamList>): void {
  const { dismissAll: dismissAllSheets } = useTrueSheet();

  useEffect(() => {
    async function openPieceList(): Promise<void> {
      // On iOS, a sheet whose screen unmounts stays presented and blocks touches.
      await dismissAllSheets();
      navigation.dispatch(StackActions.popTo('PieceList'));
    }

    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url === PIECE_LIST_URL) {
        openPieceList().catch((error: unknown) => logError(`Opening ${url} failed`, error));
      }
    });
    return () => subscription.remove();
  }, [dismissAllSheets, navigation]);
}
