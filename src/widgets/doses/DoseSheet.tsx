import {canUndo, isTaken, type Dose, type Instant} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {canRecord, isAnswerable} from '../../features/doses/answering';
import {
  useDoseWording,
  useZoneLabel,
} from '../../features/doses/useDoseWording';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {usePatientView} from '../../features/view/usePatientView';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Gutter} from '../../shared/ui/layout';
import {Row} from '../../shared/ui/Row';
import {Sheet} from '../../shared/ui/sheets/Sheet';
import {DoseActionsContext, type DoseActions} from './doseActions';
import {DoseButtons} from './DoseButtons';
import {DoseChips} from './DoseChips';

type DoseSheetProps = {
  patientId: string;
  dose: Dose;
  actions: DoseActions;
  onClose: () => void;
};

/** All that is known of a dose, and all that can still be done with it. */
export const DoseSheet = ({
  patientId,
  dose: opened,
  actions,
  onClose,
}: DoseSheetProps): ReactElement | null => {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useDoseWording();
  const now = useNow();
  const {view} = usePatientView(patientId);
  const dose = view?.doses.find(({id}) => id === opened.id) ?? opened;
  const zoneLabel = useZoneLabel(dose.timeZone);
  if (!view) {
    return null;
  }

  const medicine = view.medicines.find(({id}) => id === dose.medicineId);
  const when = (at: Instant): string =>
    format.dayAndTime(at, dose.timeZone, now);
  const fact = (label: string, at: Instant, amount: number): ReactElement => (
    <Row
      label={label}
      value={t('doses.facts.timeAndAmount', {
        when: when(at),
        amount: format.amount(amount, dose.unit),
      })}
      hint={zoneLabel}
    />
  );
  const intakeButton = (label: string): ReactElement => (
    <Button
      variant="tinted"
      label={label}
      onPress={() => actions.chooseIntake(dose)}
    />
  );

  return (
    <Sheet visible title={format.medicine(dose)} onClose={onClose}>
      <Gutter>
        <DoseChips dose={dose} isWaiting={view.waitingDoseIds.has(dose.id)} />
        {dose.kind !== 'asNeeded' &&
          fact(t('doses.facts.due'), dose.scheduledAt, dose.amount)}
        {isTaken(dose) &&
          fact(t('doses.facts.taken'), dose.takenAt, dose.takenAmount)}
        {dose.recordedAt !== null && (
          <Row label={wording.recorder(dose)} value={when(dose.recordedAt)} />
        )}
        {medicine?.instructions && (
          <Row
            label={t('doses.facts.instructions')}
            value={medicine.instructions}
          />
        )}
      </Gutter>
      {canRecord(view) && isAnswerable(dose, view.today, now) && (
        <DoseActionsContext value={actions}>
          <DoseButtons dose={dose} today={view.today} isUrgent />
          {dose.state === 'pending' &&
            intakeButton(t('doses.actions.takeOther'))}
        </DoseActionsContext>
      )}
      {canRecord(view) && dose.recordedAt !== null && (
        <>
          {isTaken(dose) && intakeButton(t('doses.actions.correct'))}
          {canUndo(dose, now) ? (
            <Button
              variant="plain"
              label={t('common.undo')}
              onPress={() => actions.undo(dose)}
            />
          ) : (
            <AppText variant="caption" color="muted" centered>
              {format.error('undo_expired')}
            </AppText>
          )}
        </>
      )}
    </Sheet>
  );
};
