import type {Alert} from '@dosewren/domain';
import {useIsFocused} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useRuntime} from '../runtime/RuntimeProvider';
import {updateCareCircle} from './careCircleCache';
import type {AlertsQuery} from './useAlerts';

/**
 * Marks the loaded alerts as read while the screen is visible. Returns the ids
 * that have been unread since it mounted, so they stay highlighted until it closes.
 */
export const useMarkAlertsRead = ({
  data,
  dataUpdatedAt,
}: AlertsQuery): ReadonlySet<string> => {
  const {api, queryClient, services} = useRuntime();
  const isFocused = useIsFocused();
  const [newAlertIds, setNewAlertIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const {mutate: markRead} = useMutation({
    mutationFn: (alerts: Alert[]) =>
      api.call('markAlertsRead', {
        body: {alerts: alerts.map(({id, updatedAt}) => ({id, updatedAt}))},
      }),
    onSuccess: ({unreadAlerts}) =>
      updateCareCircle(queryClient, circle => ({...circle, unreadAlerts})),
  });

  // `dataUpdatedAt` changes on every refetch, which retries a failed request.
  useEffect(() => {
    if (!data || !isFocused || !services.lifecycle.isForeground()) {
      return;
    }
    for (const page of data.pages) {
      const unreadAlerts = page.alerts.filter(alert => !alert.isRead);
      if (unreadAlerts.length > 0) {
        setNewAlertIds(
          ids => new Set([...ids, ...unreadAlerts.map(({id}) => id)]),
        );
        markRead(unreadAlerts);
      }
    }
  }, [data, dataUpdatedAt, isFocused, services, markRead]);

  return newAlertIds;
};
