import type {LocalDate} from '@dosewren/domain';
import {useEffect, useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {suggestStartDate} from './dependentValues';
import type {EditorValues} from './editorValues';
import {useEditorForm} from './useEditor';

/** Updates the form's start date as the schedule is edited, unless the user has set it. */
export const useSuggestedStartDate = (
  initialValues: EditorValues,
  today: LocalDate,
): void => {
  const {control, getValues, setValue} = useEditorForm();
  const suggestion = useWatch({
    control,
    name: 'schedule',
    compute: schedule => suggestStartDate(schedule, initialValues, today),
  });
  const previousSuggestion = useRef(suggestion);

  useEffect(() => {
    if (getValues('startDate') === previousSuggestion.current) {
      setValue('startDate', suggestion, {shouldDirty: true});
    }
    previousSuggestion.current = suggestion;
  }, [getValues, setValue, suggestion]);
};
