import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IntakeWarning} from '../../features/doses/getIntakeWarnings';
import {ConfirmSheet} from '../../shared/ui/sheets/ConfirmSheet';
import {WarningNotes} from './WarningNotes';

export type Question = {warnings: IntakeWarning[]; onConfirm: () => void};

type WarningSheetProps = Question & {disabled: boolean; onClose: () => void};

export const WarningSheet = ({
  warnings,
  ...sheet
}: WarningSheetProps): ReactElement => {
  const {t} = useTranslation();
  const isOnlyEarly = warnings.every(({kind}) => kind === 'nearerMissedDose');
  return (
    <ConfirmSheet
      {...sheet}
      visible
      title={t(
        isOnlyEarly ? 'doses.warning.earlyTitle' : 'doses.warning.title',
      )}
      confirmLabel={t('doses.warning.confirm')}
    >
      <WarningNotes warnings={warnings} />
    </ConfirmSheet>
  );
};
