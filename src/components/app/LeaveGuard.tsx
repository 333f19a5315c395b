import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface LeaveGuardProps {
  isActive: boolean;
  title: string;
  description: string;
  confirmLabel: string;
}

/** Asks before a button or a gesture closes a screen that holds something unsaved. */
export function LeaveGuard({
  isActive,
  ...sheetProps
}: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
