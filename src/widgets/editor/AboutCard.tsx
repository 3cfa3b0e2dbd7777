import {
  limits,
  medicineForms,
  unitsByForm,
  type Medicine,
} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getUnitForForm} from '../../features/editor/dependentValues';
import {unitOf} from '../../features/editor/editorValues';
import {useEditorForm} from '../../features/editor/useEditor';
import {useFormat} from '../../features/localisation/useFormat';
import {Banner} from '../../shared/ui/Banner';
import {Card} from '../../shared/ui/Card';
import {SelectField} from '../../shared/ui/fields/SelectField';
import {EditorText, SEVERAL} from './EditorText';
import {FieldPair} from './FieldPair';

type AboutCardProps = {
  /** The medicine before the edit. Undefined for a new one. */
  medicine?: Medicine;
  autoFocus: boolean;
};

export const AboutCard = ({
  medicine,
  autoFocus,
}: AboutCardProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {control, getValues, setFocus} = useEditorForm();
  const {field: form} = useController({control, name: 'form'});
  const {field: unit} = useController({control, name: 'unitChoice'});
  const customUnit = useWatch({control, name: 'unit'});
  const isUnitChanged =
    medicine !== undefined &&
    medicine.unit !== unitOf({unitChoice: unit.value, unit: customUnit});
  const units = new Set([...unitsByForm[form.value], unit.value, 'own']);

  return (
    <Card>
      <EditorText
        name="name"
        label={t('editor.name')}
        requiredMessage={t('editor.nameRequired')}
        bounds={{max: limits.nameLength}}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('strength')}
      />
      <EditorText
        name="strength"
        label={t('editor.strength')}
        placeholder={t('editor.strengthExample')}
        bounds={{max: limits.strengthLength}}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FieldPair>
        <SelectField
          label={t('editor.form')}
          options={medicineForms.map(value => ({
            value,
            label: t(`editor.forms.${value}`),
          }))}
          value={form.value}
          onChange={value => {
            unit.onChange(getUnitForForm(value, getValues()));
            form.onChange(value);
          }}
        />
        <SelectField
          label={t('editor.unit')}
          options={[...units].map(value => ({
            value,
            label:
              value === 'own'
                ? t('editor.otherUnit')
                : format.unit(value, SEVERAL),
          }))}
          value={unit.value}
          onChange={unit.onChange}
        />
      </FieldPair>
      {unit.value === 'own' && (
        <EditorText
          name="unit"
          label={t('editor.ownUnit')}
          bounds={{max: limits.unitLength}}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
      {isUnitChanged && (
        <Banner tone="warning" message={t('editor.unitChanged')} />
      )}
    </Card>
  );
};
