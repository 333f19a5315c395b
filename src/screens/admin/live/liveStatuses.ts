import type { LiveStatus } from '../../../redux/api';
import type { ColorName, Tone } from '../../../themes';

export const liveStatuses: LiveStatus[] = ['in', 'out', 'absent'];

export const liveStatusColors: Record<
  LiveStatus,
  { count: ColorName; bar: ColorName; badge: Tone }
> = {
  in: { count: 'success', bar: 'statusIn', badge: 'success' },
  out: { count: 'text', bar: 'statusOut', badge: 'neutral' },
  absent: { count: 'danger', bar: 'statusAbsent', badge: 'danger' },
};
