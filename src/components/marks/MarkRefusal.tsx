import Ban from 'lucide-react-native/icons/ban';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Typography } from '../text/Typography';
import { TimedResult } from './TimedResult';

interface MarkRefusalProps {
  /** The `code` of a refused `MarkOutcome`. */
  code: string;
  onDone(): void;
}

const appearances = {
  already_marked: { icon: Timer, tone: 'warning' },
  employee_not_allowed: { icon: Ban, tone: 'danger' },
  storage_full: { icon: HardDrive, tone: 'danger' },
  other: { icon: X, tone: 'danger' },
} as const;

function getReason(code: string): keyof typeof appearances {
  return code in appearances ? (code as keyof typeof appearances) : 'other';
}

export function MarkRefusal({ code, onDone }: MarkRefusalProps): ReactElement {
  const { t } = useTranslation('marking');
  const title = useErrorMessage()({ kind: 'refused', code });
  const reason = getReason(code);
  return (
    <TimedResult {...appearances[reason]} announcement={title} onDone={onDone}>
      <Typography role="heading" variant="title" align="center">
        {title}
      </Typography>
      <Typography color="textSecondary" align="center">
        {t(`refusal.${reason}`)}
      </Typography>
    </TimedResult>
  );
}
