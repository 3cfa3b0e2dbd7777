import type {DosingWarning} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../shared/ui/sheets/ConfirmSheet';
import {WarningNotes} from './WarningNotes';

export type Question = {warnings: DosingWarning[]; onConfirm: () => void};

type WarningSheetProps = Question & {disabled: boolean; onClose: () => void};

export const WarningSheet = ({
  warnings,
  ...sheet
}: WarningSheetProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      {...sheet}
      visible
      title={t('doses.warning.title')}
      confirmLabel={t('doses.warning.confirm')}
    >
      <WarningNotes warnings={warnings} />
    </ConfirmSheet>
  );
};
