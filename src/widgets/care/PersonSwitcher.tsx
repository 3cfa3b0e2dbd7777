import type {FollowedPatient} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCareCircle} from '../../features/cache/useServerData';
import {useAccountId} from '../../features/session/useSession';
import {useSelectedPatient} from '../../features/view/useSelectedPatient';
import {useAppNavigation} from '../../shared/navigation/routes';
import {sizes} from '../../shared/theme/theme';
import {PersonChip} from './PersonChip';

/** The row never scrolls, so the selected patient's name is always visible. */
const MAX_PATIENT_CHIPS = 2;

const hasMissedDose = (patient: FollowedPatient): boolean =>
  patient.today.missed > 0;

/** `patients` is ordered by urgency. Over the limit, one chip links to the full list. */
const getVisiblePatients = (
  patients: FollowedPatient[],
  selectedPatient: FollowedPatient | null,
): FollowedPatient[] => {
  if (patients.length > MAX_PATIENT_CHIPS) {
    return selectedPatient ? [selectedPatient] : patients.slice(0, 1);
  }
  // Sorted by name, so a sync cannot swap the chips just before a tap.
  return [...patients].sort((a, b) =>
    a.person.name.localeCompare(b.person.name),
  );
};

/** Selects whose data Home, Medicines and History display. */
export const PersonSwitcher = (): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const accountId = useAccountId();
  const {patientId, isSelf, followed, select} = useSelectedPatient();
  const patients = useCareCircle().data?.patients ?? [];
  if (patients.length === 0) {
    return null;
  }
  const visiblePatients = getVisiblePatients(patients, followed);
  const hiddenPatients = patients.filter(
    patient => !visiblePatients.includes(patient),
  );
  const accessLabel = t(
    followed?.canRecord ? 'care.access.record' : 'care.access.read',
  );

  return (
    <View style={styles.switcher}>
      <View
        role="radiogroup"
        aria-label={t('care.switcher.label')}
        style={styles.options}
      >
        <PersonChip
          label={t('care.switcher.self')}
          isSelected={isSelf}
          onPress={() => select(accountId)}
        />
        {visiblePatients.map(patient => {
          const {id, name} = patient.person;
          const isSelected = id === patientId;
          return (
            <PersonChip
              key={id}
              label={name}
              caption={isSelected ? accessLabel : undefined}
              isSelected={isSelected}
              hasMissedDose={hasMissedDose(patient)}
              onPress={() => select(id)}
              style={
                isSelected || isSelf ? styles.flexibleChip : styles.narrowChip
              }
            />
          );
        })}
      </View>
      {hiddenPatients.length > 0 && (
        <PersonChip
          role="button"
          label={t('care.switcher.more', {hiddenCount: hiddenPatients.length})}
          hasMissedDose={hiddenPatients.some(hasMissedDose)}
          onPress={() => navigation.navigate('Tabs', {screen: 'Care'})}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingBottom: 10,
  },
  options: {flexDirection: 'row', flexShrink: 1, gap: 8},
  flexibleChip: {flexShrink: 1, minWidth: 88, maxWidth: 240},
  // Leaves the remaining width to the selected patient's chip.
  narrowChip: {maxWidth: 96},
});
