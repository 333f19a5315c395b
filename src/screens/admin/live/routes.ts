import Activity from 'lucide-react-native/icons/activity';
import type { AdminTab } from '../../../navigation/types';
import { LiveScreen } from './LiveScreen';

export const liveTab: AdminTab = {
  name: 'Live',
  component: LiveScreen,
  icon: Activity,
};
