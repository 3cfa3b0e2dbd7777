import type {ChangePreview, Medicine} from '@dosewren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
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
import {namesakeOf} from './namesake';
import {previewDraft} from './previewDraft';
import {editorSchema, type EditorResult} from './readValues';

type EditorForm = UseFormReturn<EditorValues, unknown, EditorResult>;

export const useEditorForm = (): EditorForm => useFormContext();

/** Why a valid form is not saved at once. */
export type SaveQuestion = {
  result: EditorResult;
  namesake: Medicine | undefined;
  change: ChangePreview | null;
};

type Editor = {
  form: EditorForm;
  /** The medicine that the form started from. */
  opened: Medicine | undefined;
  /** Saves, unless there is a `question` to ask first. */
  submit(result: EditorResult): Promise<void>;
  save(result: EditorResult): Promise<void>;
  question: SaveQuestion | null;
  /** What another phone saved meanwhile. The form has taken it in. */
  conflict: Medicine | null;
  /** Puts away the question or the conflict. */
  dismiss(): void;
  isSaving: boolean;
  error: AppError | null;
  savedId: string | undefined;
};

/** The form and the save of a new medicine, or of `medicine` as it was at first. */
export const useEditor = (view: PatientView, medicine?: Medicine): Editor => {
  const {services, sync, views} = useRuntime();
  const {quantity: print} = useFormat();
  const saving = useSaveMedicine();
  const [opened, setOpened] = useState(medicine);
  const [question, setQuestion] = useState<SaveQuestion | null>(null);
  const [conflict, setConflict] = useState<Medicine | null>(null);
  const form = useForm({
    resolver: zodResolver(editorSchema),
    defaultValues: opened ? valuesOf(opened, print) : blankValues(view.today),
    // It would pass over the pickers and chips, so the screen scrolls instead.
    shouldFocusError: false,
  });

  // One field can mend another's problem, as with two equal times.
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

  const takeInLatest = async (stale: Medicine): Promise<void> => {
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

  const save = async ({details, stockQty}: EditorResult): Promise<void> => {
    setQuestion(null);
    try {
      await saving.mutateAsync(
        opened
          ? {
              opened,
              details,
              stockQty: stockQty === opened.stockQty ? undefined : stockQty,
            }
          : {details, stockQty},
      );
    } catch (error) {
      if (opened && hasCode(error, 'edit_conflict')) {
        await takeInLatest(opened);
      }
    }
  };

  const submit = async (result: EditorResult): Promise<void> => {
    const {details} = result;
    const namesake = namesakeOf(view.medicines, details, opened);
    const {change} = previewDraft(
      view,
      {id: opened?.id, details},
      services.clock.now(),
    );
    return namesake || change
      ? setQuestion({result, namesake, change})
      : save(result);
  };

  return {
    form,
    opened,
    submit,
    save,
    question,
    conflict,
    dismiss: () => {
      setQuestion(null);
      setConflict(null);
    },
    isSaving:
      saving.isPending || saving.isSuccess || form.formState.isSubmitting,
    error: saving.error,
    savedId: saving.data,
  };
};
