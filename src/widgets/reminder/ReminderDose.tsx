import {canUndo, isOpen, type Dose} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {isAnswerable} from '../../features/doses/answering';
import {useDoseWording} from '../../features/doses/useDoseWording';
import {getIntakeWarnings} from '../../features/doses/getIntakeWarnings';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow, useRuntime} from '../../features/runtime/RuntimeProvider';
import type {PatientView} from '../../features/view/patientView';
import {AppText} from '../../shared/ui/AppText';
import {Panel} from '../../shared/ui/layout';
import {MedicineBadge} from '../../shared/ui/MedicineBadge';
import {DoseButtons} from '../doses/DoseButtons';
import {DoseChips} from '../doses/DoseChips';
import {MedicineLine} from '../doses/MedicineLine';
import {WarningNotes} from '../doses/WarningNotes';

type ReminderDoseProps = {
  view: PatientView;
  dose: Dose;
  /** One of several, so it is compact and has buttons of its own. */
  inGroup: boolean;
  /** It has been moved away from the time that heads the reminder. */
  namesTime: boolean;
};

export const ReminderDose = ({
  view,
  dose,
  inGroup,
  namesTime,
}: ReminderDoseProps): ReactElement => {
  const {views} = useRuntime();
  const format = useFormat();
  const wording = useDoseWording();
  const now = useNow();
  const {patient, today} = view;
  const medicine = view.medicines.find(({id}) => id === dose.medicineId);
  const note = [
    namesTime && format.dayAndTime(dose.scheduledAt, dose.timeZone, now),
    wording.summary(dose, medicine?.instructions),
    wording.proxy(dose, patient.id),
  ]
    .filter(Boolean)
    .join('\n');
  const intake = {takenAt: now, amount: dose.amount};
  const warnings = isOpen(dose) && (
    <WarningNotes
      warnings={getIntakeWarnings(views, patient.id, dose, intake)}
    />
  );

  if (inGroup) {
    const hasButtons = isAnswerable(dose, today, now) || canUndo(dose, now);
    return (
      <Panel style={styles.compact}>
        <MedicineLine
          label={dose}
          badge={medicine?.badge}
          note={note}
          onGradient
        />
        {(dose.state === 'missed' || !hasButtons) && <DoseChips dose={dose} />}
        {warnings}
        {hasButtons && <DoseButtons dose={dose} today={today} onGradient />}
      </Panel>
    );
  }
  return (
    <Panel>
      <View style={styles.alone}>
        {medicine && (
          <MedicineBadge name={dose.name} badge={medicine.badge} size={48} />
        )}
        <AppText
          variant="title"
          color="onGradient"
          centered
          maxFontSizeMultiplier={1.5}
        >
          {format.medicine(dose)}
        </AppText>
        <AppText variant="heading" color="onGradient" centered>
          {note}
        </AppText>
        {dose.state !== 'pending' && <DoseChips dose={dose} />}
      </View>
      {warnings}
    </Panel>
  );
};

const styles = StyleSheet.create({
  compact: {gap: 12, padding: 12},
  alone: {alignItems: 'center', gap: 12, paddingVertical: 8},
});
