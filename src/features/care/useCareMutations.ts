import type {CareLink, Invite} from '@dosewren/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {AppError} from '../api/appError';
import {useUnsyncedCount} from '../outbox/useOutbox';
import {useRuntime} from '../runtime/RuntimeProvider';
import {useAccountId} from '../session/useSession';
import {useSelectedPatient} from '../view/useSelectedPatient';
import {refetchCareCircle, updateCareCircle} from './careCircleCache';

type Mutation<Input, Result = void> = UseMutationResult<
  Result,
  AppError,
  Input
>;

export const useCreateInvite = (): Mutation<void, Invite> => {
  const {api} = useRuntime();
  return useMutation({mutationFn: () => api.call('createInvite')});
};

export const useRedeemInvite = (): Mutation<{code: string}, CareLink> => {
  const {api, queryClient} = useRuntime();
  return useMutation({
    mutationFn: body => api.call('redeemInvite', {body}),
    // The response lacks the daily summary that the patient list displays.
    onSuccess: () => refetchCareCircle(queryClient),
  });
};

export const useSetCanRecord = (linkId: string): Mutation<boolean> => {
  const {api, queryClient} = useRuntime();
  return useMutation({
    mutationFn: canRecord =>
      api.call('setCanRecord', {params: {linkId}, body: {canRecord}}),
    onSuccess: (_, canRecord) =>
      updateCareCircle(queryClient, circle => ({
        ...circle,
        caretakers: circle.caretakers.map(link =>
          link.id === linkId ? {...link, canRecord} : link,
        ),
      })),
    onError: () => {
      // A request that timed out may still have been applied.
      void refetchCareCircle(queryClient);
    },
  });
};

/**
 * Removing a patient from the care circle also evicts their cached data.
 * `onEnded` runs even though the link's row has unmounted by then.
 */
export const useEndCareLink = (
  linkId: string,
  onEnded: () => void,
): Mutation<void> => {
  const {api, queryClient, sync} = useRuntime();
  const accountId = useAccountId();
  const {followed, select} = useSelectedPatient();
  const unsyncedCount = useUnsyncedCount();
  return useMutation({
    mutationFn: async () => {
      if (followed?.id === linkId) {
        select(accountId);
      }
      if (unsyncedCount > 0) {
        // The server rejects queued dose actions once the link has ended.
        await sync();
      }
      await api.call('endCareLink', {params: {linkId}});
    },
    onSuccess: async () => {
      await updateCareCircle(queryClient, circle => ({
        ...circle,
        caretakers: circle.caretakers.filter(link => link.id !== linkId),
        patients: circle.patients.filter(link => link.id !== linkId),
      }));
      onEnded();
    },
    onSettled: () => {
      void refetchCareCircle(queryClient);
    },
  });
};
