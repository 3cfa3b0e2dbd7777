import type {Medicine} from '@dosewren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {nanoid} from 'nanoid';
import {useEffect, useState} from 'react';
import {useForm, useFormContext, type UseFormReturn} from 'react-hook-form';
import {hasCode, type AppError} from '../api/appError';
import {useSaveMedicine} from '../changes/useChanges';
import {useFormat} from '../localisation/useFormat';
import {useRuntime} from '../runtime/RuntimeProvider';
import type {PatientView} from '../view/patientView';
import {
  blankValues,
  mergeValues,
  valuesOf,
  type EditorValues,
} from './editorValues';
import {editorSchema, type EditorResult} from './readValues';
import {getSaveWarnings, type SaveWarnings} from './saveWarnings';

type EditorForm = UseFormReturn<EditorValues, unknown, EditorResult>;

export const useEditorForm = (): EditorForm => useFormContext();

/** A valid form that waits for the user's confirmation. */
export type SaveQuestion = SaveWarnings & {result: EditorResult};

type Editor = {
  form: EditorForm;
  /** The medicine that the form started from. */
  opened: Medicine | undefined;
  initialValues: EditorValues;
  /** Saves, unless there is a `question` to ask first. */
  submitForm(result: EditorResult): Promise<void>;
  saveMedicine(result: EditorResult): Promise<void>;
  question: SaveQuestion | null;
  /** The version that another phone saved, already merged into the form. */
  conflict: Medicine | null;
  /** Clears `question` and `conflict`. */
  dismissQuestion(): void;
  isSaving: boolean;
  error: AppError | null;
  savedId: string | undefined;
};

/** The form and the save of a new medicine, or of `medicine` as it was at first. */
export const useEditor = (view: PatientView, medicine?: Medicine): Editor => {
  const {services, sync, views} = useRuntime();
  const {quantity: print} = useFormat();
  // For a new medicine, this is also its id.
  const [clientId] = useState(() => nanoid());
  const saving = useSaveMedicine(clientId);
  const [opened, setOpened] = useState(medicine);
  const [question, setQuestion] = useState<SaveQuestion | null>(null);
  const [conflict, setConflict] = useState<Medicine | null>(null);
  const initialValues = opened
    ? valuesOf(opened, print)
    : blankValues(view.today);
  const form = useForm({
    resolver: zodResolver(editorSchema),
    defaultValues: initialValues,
    // Pickers and chips take no focus, so the screen scrolls to the first error.
    shouldFocusError: false,
  });

  // Validates every field, because an edit to one can clear another's error.
  const {
    subscribe,
    trigger,
    formState: {isSubmitted},
  } = form;
  useEffect(
    () =>
      isSubmitted
        ? subscribe({formState: {values: true}, callback: () => trigger()})
        : undefined,
    [isSubmitted, subscribe, trigger],
  );

  const mergeLatestVersion = async (stale: Medicine): Promise<void> => {
    await sync();
    const latest = views
      .of(view.patient.id)
      ?.medicines.find(({id}) => id === stale.id);
    if (latest && latest.updatedAt !== stale.updatedAt) {
      const merged = mergeValues(
        valuesOf(stale, print),
        form.getValues(),
        valuesOf(latest, print),
      );
      form.reset(valuesOf(latest, print));
      form.reset(merged, {keepDefaultValues: true});
      saving.reset();
      setOpened(latest);
      setConflict(latest);
    }
  };

  const saveMedicine = async ({
    details,
    stockQty,
  }: EditorResult): Promise<void> => {
    setQuestion(null);
    // A failed attempt may have stored its count, so a retry must send one too.
    const isRecount =
      stockQty !== opened?.stockQty || saving.variables?.stockQty !== undefined;
    try {
      await saving.mutateAsync(
        opened
          ? {
              opened,
              details,
              stockQty: isRecount ? stockQty : undefined,
            }
          : {details, stockQty},
      );
    } catch (error) {
      if (opened && hasCode(error, 'edit_conflict')) {
        await mergeLatestVersion(opened);
      }
    }
  };

  const submitForm = async (result: EditorResult): Promise<void> => {
    const draft = {id: opened?.id ?? clientId, details: result.details, opened};
    const warnings = getSaveWarnings(view, draft, services.clock.now());
    return warnings ? setQuestion({...warnings, result}) : saveMedicine(result);
  };

  return {
    form,
    opened,
    initialValues,
    submitForm,
    saveMedicine,
    question,
    conflict,
    dismissQuestion: () => {
      setQuestion(null);
      setConflict(null);
    },
    isSaving:
      saving.isPending || saving.isSuccess || form.formState.isSubmitting,
    error: saving.error,
    savedId: saving.data,
  };
};
