import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useThemeColors } from '../../themes';

interface PullToRefreshProps
  extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh(): PromiseLike<unknown>;
}

/** A `refreshControl` that spins for a pull, not for a background refetch. */
export function PullToRefresh({
  onRefresh,
  ...controlProps
}: PullToRefreshProps): ReactElement {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.success]}
      progressBackgroundColor={colors.card}
      {...controlProps}
    />
  );
}
