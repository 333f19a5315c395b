import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Sunrise from 'lucide-react-native/icons/sunrise';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { IconComponent } from '../../../components/images/Icon';
import type { AlertKind } from '../../../redux/api';
import type { Tone } from '../../../themes';

/** In display order. */
export const alertKindStyles: Record<
  AlertKind,
  { icon: IconComponent; tone: Tone }
> = {
  station_offline: { icon: WifiOff, tone: 'warning' },
  station_clock: { icon: ClockAlert, tone: 'warning' },
  pin_lockout: { icon: LockKeyhole, tone: 'danger' },
  enrollment_waiting: { icon: UserPlus, tone: 'success' },
  no_show: { icon: UserX, tone: 'danger' },
  digest: { icon: Sunrise, tone: 'neutral' },
};

export const alertKinds = Object.keys(alertKindStyles) as AlertKind[];
