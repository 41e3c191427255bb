import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme/theme';

export interface RefreshProps {
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  refreshing?: boolean;
}

export function useRefreshControl({
  onRefresh,
  refreshing = false,
}: RefreshProps): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={onRefresh}
        tintColor={colors.textMuted}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
