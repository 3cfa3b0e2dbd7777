import type {ReactElement} from 'react';
import {useFormat} from '../../features/localisation/useFormat';
import {useIsOnline} from '../../features/sync/useSync';
import {
  SheetActions,
  type SheetActionsProps,
} from '../../shared/ui/sheets/SheetActions';
import {NeedsInternet} from './NeedsInternet';

type RequestActionsProps = Omit<SheetActionsProps, 'busy' | 'error'> & {
  request: {isPending: boolean; error: Error | null};
};

/** The foot of a sheet that asks the server: offline, busy and failed included. */
export const RequestActions = ({
  request,
  disabled,
  ...actions
}: RequestActionsProps): ReactElement => {
  const format = useFormat();
  const isOnline = useIsOnline();
  return (
    <>
      <NeedsInternet />
      <SheetActions
        {...actions}
        busy={request.isPending}
        disabled={disabled || !isOnline}
        error={request.error ? format.error(request.error) : undefined}
      />
    </>
  );
};
