import Smartphone from 'lucide-react-native/icons/smartphone';
import type { AdminTab } from '../../../navigation/types';
import { DevicesScreen } from './DevicesScreen';

export const devicesTab: AdminTab = {
  name: 'Devices',
  component: DevicesScreen,
  icon: Smartphone,
};
