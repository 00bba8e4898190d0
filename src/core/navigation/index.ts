import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type AppStackParamList = {
  PieceList: undefined;
  /** Without parameters, the editor creates a piece. */
  PieceEditor: { mode: 'edit' | 'duplicate'; pieceId: string } | undefined;
  PieceDetail: { pieceId: string };
  PersonalBestBoard: undefined;
  SplitTrend: undefined;
  Settings: undefined;
};

export type AppScreenProps<RouteName extends keyof AppStackParamList> = NativeStackScreenProps<
  AppStackParamList,
  RouteName
>;

export function useAppNavigation(): NativeStackNavigationProp<AppStackParamList> {
  return useNavigation<NativeStackNavigationProp<AppStackParamList>>();
}
