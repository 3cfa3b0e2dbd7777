import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EditPreview} from '../../features/editor/previewDraft';
import {useFormat} from '../../features/localisation/useFormat';
import {Banner} from '../../shared/ui/Banner';
import {ChangeSummary} from '../common/ChangeSummary';

type EditSummaryProps = {preview: EditPreview};

export const EditSummary = ({preview}: EditSummaryProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      <ChangeSummary preview={preview} />
      {preview.warnings.map(({kind, dose, planned}) => (
        <Banner
          key={`${dose.id}/${kind}`}
          tone="warning"
          message={t(`editor.warnings.${kind}`, {
            time: format.timeAt(dose.scheduledAt, dose.timeZone),
            amount: format.amount(dose.amount, dose.unit),
            newTime: format.timeAt(planned.scheduledAt, planned.timeZone),
            newAmount: format.amount(planned.amount, planned.unit),
          })}
        />
      ))}
    </>
  );
};
