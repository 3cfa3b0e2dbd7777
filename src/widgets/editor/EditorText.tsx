import {limits} from '@dosewren/domain';
import type {ComponentProps, ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {unitOf, type EditorValues} from '../../features/editor/editorValues';
import type {EditorResult} from '../../features/editor/readValues';
import {useEditorForm} from '../../features/editor/useEditor';
import {useFormat} from '../../features/localisation/useFormat';
import {FormTextField} from '../common/FormTextField';
import {FieldAnchor} from './FieldAnchor';

/** A count that puts a unit in the plural. */
export const SEVERAL = 2;

export const useUnitLabel = (): string => {
  const {control} = useEditorForm();
  const [unitChoice, unit] = useWatch({control, name: ['unitChoice', 'unit']});
  return useFormat().unit(unitOf({unitChoice, unit}) || 'unit', SEVERAL);
};

type EditorTextProps = Omit<
  ComponentProps<typeof FormTextField<EditorValues, EditorResult>>,
  'control'
>;

export const EditorText = (field: EditorTextProps): ReactElement => (
  <FieldAnchor name={field.name}>
    <FormTextField {...field} control={useEditorForm().control} />
  </FieldAnchor>
);

// The iOS number pads have no return key unless `enterKeyHint` is set.
export const QuantityField = (field: EditorTextProps): ReactElement => (
  <EditorText
    inputMode="decimal"
    enterKeyHint="done"
    selectTextOnFocus
    {...field}
  />
);

export const CountField = (field: EditorTextProps): ReactElement => (
  <EditorText
    inputMode="numeric"
    enterKeyHint="done"
    selectTextOnFocus
    {...field}
  />
);

export const AmountField = ({
  name,
}: Pick<EditorTextProps, 'name'>): ReactElement => {
  const {t} = useTranslation();
  return (
    <QuantityField
      name={name}
      label={t('editor.times.amount', {unit: useUnitLabel()})}
      bounds={limits.amount}
    />
  );
};
