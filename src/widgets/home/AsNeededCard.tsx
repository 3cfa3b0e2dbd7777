import {asNeededDose, type Patient} from '@dosewren/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {canRecord} from '../../features/doses/answering';
import {useDoseWording} from '../../features/doses/useDoseWording';
import {
  asNeededMedicines,
  type AsNeededMedicine,
} from '../../features/home/homeDoses';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import type {PatientView} from '../../features/view/patientView';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Columns} from '../../shared/ui/layout';
import {useDoseActions} from '../doses/doseActions';
import {MedicineLine} from '../doses/MedicineLine';

type AsNeededRowProps = AsNeededMedicine & {
  patient: Patient;
  hasButtons: boolean;
};

const AsNeededRow = memo(
  ({
    medicine,
    amount,
    lastTaken,
    patient,
    hasButtons,
  }: AsNeededRowProps): ReactElement => {
    const {t} = useTranslation();
    const format = useFormat();
    const wording = useDoseWording();
    const actions = useDoseActions();
    const now = useNow();

    const draft = asNeededDose(medicine, patient, {
      clientId: 'draft',
      takenAt: now,
      amount,
    });
    const notes = [
      medicine.instructions,
      lastTaken
        ? t('home.asNeeded.last', {
            when: format.dayAndTime(lastTaken.takenAt, patient.timeZone, now),
          })
        : t('home.asNeeded.never'),
      lastTaken && wording.proxy(lastTaken, patient.id),
    ].filter(Boolean);
    const getButtonTexts = (title: string): {title: string; label: string} => ({
      title,
      label: `${title}: ${format.medicine(medicine)}`,
    });

    return (
      <View style={styles.row}>
        <MedicineLine
          label={medicine}
          badge={medicine.badge}
          note={notes.join('\n')}
        />
        {hasButtons && (
          <Columns>
            <Button
              variant="plain"
              {...getButtonTexts(t('home.asNeeded.other'))}
              onPress={() => actions.chooseIntake(draft)}
            />
            <Button
              variant="tinted"
              {...getButtonTexts(
                t('home.asNeeded.take', {
                  amount: format.amount(amount, medicine.unit),
                }),
              )}
              onPress={() => actions.take([draft])}
            />
          </Columns>
        )}
      </View>
    );
  },
);

type AsNeededCardProps = {view: PatientView};

export const AsNeededCard = ({
  view,
}: AsNeededCardProps): ReactElement | null => {
  const {t} = useTranslation();
  const rows = asNeededMedicines(view);
  return rows.length === 0 ? null : (
    <Card title={t('home.asNeeded.title')}>
      {rows.map(row => (
        <AsNeededRow
          key={row.medicine.id}
          {...row}
          patient={view.patient}
          hasButtons={canRecord(view)}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({row: {gap: 8}});
