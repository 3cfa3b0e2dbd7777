import type {FollowedPatient} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCareCircle} from '../../features/cache/useServerData';
import {useAccountId} from '../../features/session/useSession';
import {useSelectedPatient} from '../../features/view/useSelectedPatient';
import {useAppNavigation} from '../../shared/navigation/routes';
import {sizes} from '../../shared/theme/theme';
import {useIsCramped} from '../../shared/ui/useIsCramped';
import {PersonChip} from './PersonChip';

/** The row never scrolls, so the selected patient's name is always visible. */
const MAX_PATIENT_CHIPS = 2;
/** Of the window width. It leaves the remainder to the selected patient's chip. */
const UNSELECTED_CHIP_WIDTH_RATIO = 0.3;

const hasMissedDose = (patient: FollowedPatient): boolean =>
  patient.today.missed > 0;

/** `patients` is ordered by urgency. Over `maxChipCount`, only one is returned. */
const getVisiblePatients = (
  patients: FollowedPatient[],
  selectedPatient: FollowedPatient | null,
  maxChipCount: number,
): FollowedPatient[] => {
  if (patients.length > maxChipCount) {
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
  const {width} = useWindowDimensions();
  const isCramped = useIsCramped();
  const patients = useCareCircle().data?.patients ?? [];
  if (patients.length === 0) {
    return null;
  }
  const visiblePatients = getVisiblePatients(
    patients,
    followed,
    isCramped ? 1 : MAX_PATIENT_CHIPS,
  );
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
                isSelected || isSelf
                  ? styles.flexibleChip
                  : {maxWidth: width * UNSELECTED_CHIP_WIDTH_RATIO}
              }
            />
          );
        })}
      </View>
      {hiddenPatients.length > 0 && (
        <PersonChip
          role="button"
          label={t('care.switcher.more', {hiddenCount: hiddenPatients.length})}
          title={isCramped ? `+${hiddenPatients.length}` : undefined}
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
  flexibleChip: {flexShrink: 1, minWidth: 72, maxWidth: 280},
});
