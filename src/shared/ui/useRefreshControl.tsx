import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '../theme/useTheme';

/** Pull to refresh. It spins only for a pull, never for a refresh in the background. */
export const useRefreshControl = (
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined => {
  const {colors, tones} = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={() => {
          setRefreshing(true);
          void onRefresh().finally(() => setRefreshing(false));
        }}
        tintColor={tones.accent.fill}
        colors={[tones.accent.fill]}
        progressBackgroundColor={colors.card}
      />
    )
  );
};
