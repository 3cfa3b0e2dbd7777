import type {Settings} from '@dosewren/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import type {AppError} from '../api/appError';
import {useRuntime} from '../runtime/RuntimeProvider';
import type {PauseChange, StatusChange} from './createChanges';
import type {MedicineDraft} from './createMedicineSaver';

// When one of these succeeds, every view already shows its result.

type Change<Input, Result = void> = UseMutationResult<Result, AppError, Input>;

/** Adds a medicine, or edits the one that the draft `opened`. Gives its id. */
export const useSaveMedicine = (
  firstClientId?: string,
): Change<MedicineDraft, string> => {
  const {changes} = useRuntime();
  const [save] = useState(() => changes.medicineSaver(firstClientId));
  return useMutation({mutationFn: save});
};

export const useSetMedicineStatus = (): Change<StatusChange> =>
  useMutation({mutationFn: useRuntime().changes.setMedicineStatus});

export const useDeleteMedicine = (): Change<string> =>
  useMutation({mutationFn: useRuntime().changes.deleteMedicine});

export const usePauseMedicines = (): Change<PauseChange> =>
  useMutation({mutationFn: useRuntime().changes.pauseMedicines});

export const useUpdateSettings = (): Change<Partial<Settings>> =>
  useMutation({mutationFn: useRuntime().changes.updateSettings});
