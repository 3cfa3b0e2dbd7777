import type {ReactElement} from 'react';
import {useFormat} from '../../features/localisation/useFormat';
import {useRefresh} from '../../features/sync/useSync';
import {Card} from '../../shared/ui/Card';
import {ErrorState} from '../../shared/ui/ErrorState';
import {Skeleton} from '../../shared/ui/Skeleton';

type NotLoadedProps = {error: unknown; rows?: number};

/** Stands where data is missing: a skeleton, or why it failed with Try again. */
export const NotLoaded = ({error, rows}: NotLoadedProps): ReactElement => {
  const format = useFormat();
  const {refresh, isRefreshing} = useRefresh();
  return error ? (
    <Card>
      <ErrorState
        message={format.error(error)}
        onRetry={refresh}
        busy={isRefreshing}
      />
    </Card>
  ) : (
    <Skeleton rows={rows} />
  );
};
