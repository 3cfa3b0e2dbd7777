import {limits} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useEditorForm} from '../../features/editor/useEditor';
import {Card} from '../../shared/ui/Card';
import {CountField, QuantityField, useUnitLabel} from './EditorText';

type SupplyCardProps = {isNew: boolean};

export const SupplyCard = ({isNew}: SupplyCardProps): ReactElement => {
  const {t} = useTranslation();
  const {control} = useEditorForm();
  const kind = useWatch({control, name: 'schedule.kind'});
  return (
    <Card title={t('editor.stock.title')}>
      <QuantityField
        name="stockQty"
        label={t('editor.stock.current', {unit: useUnitLabel()})}
        hint={t(isNew ? 'editor.stock.hintNew' : 'editor.stock.hintEdit')}
        bounds={{max: limits.stock}}
        requiredMessage={t('editor.stock.required')}
      />
      <CountField
        name="refillThresholdDays"
        label={t('editor.stock.threshold')}
        hint={t(
          kind === 'asNeeded'
            ? 'editor.stock.thresholdHintAsNeeded'
            : 'editor.stock.thresholdHint',
        )}
        bounds={limits.refillThresholdDays}
      />
    </Card>
  );
};
