import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { AdminTabParamList } from '../../navigation/types';

/** Returns a function that closes the screens above the tabs and shows one tab. */
export function useOpenTab(): (
  tab: NavigatorScreenParams<AdminTabParamList>,
) => void {
  const navigation = useNavigation();
  // Without `pop`, a screen above the tabs would push a second set of tabs.
  return tab => navigation.navigate('AdminTabs', tab, { pop: true });
}
