import {lowMedicines, type LowMedicine} from '@dosewren/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import type {PatientView} from '../../features/view/patientView';
import {AppText} from '../../shared/ui/AppText';
import {Banner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {RefillSheet} from '../medicines/RefillSheet';

/** The most urgent. More would push today's doses out of sight. */
const SHOWN_AT_FIRST = 2;

type RefillStripProps = {view: PatientView};

export const RefillStrip = ({
  view: {medicines, doses, today, access},
}: RefillStripProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const [refilling, setRefilling] = useState<string | null>(null);
  const low = useMemo(
    () => lowMedicines(medicines, doses, today),
    [medicines, doses, today],
  );
  const folds = low.length > SHOWN_AT_FIRST + 1;
  const shown = folds && !showsAll ? low.slice(0, SHOWN_AT_FIRST) : low;

  const supplyOf = ({medicine, daysLeft}: LowMedicine): string => {
    if (medicine.stockQty === 0) {
      return t('home.refill.out');
    }
    return daysLeft === 0
      ? t('home.refill.underADay')
      : t('home.refill.daysLeft', {count: daysLeft});
  };

  const renderBanner = (each: LowMedicine): ReactElement => {
    const {medicine} = each;
    const hasNamesake = medicines.some(
      other => other.name === medicine.name && other.id !== medicine.id,
    );
    const name = hasNamesake ? format.medicine(medicine) : medicine.name;
    const refill = {
      label: t('medicines.refill.title', {name}),
      title: t('medicines.refill.action'),
      onPress: () => setRefilling(medicine.id),
    };
    return (
      <Banner
        key={medicine.id}
        tone={medicine.stockQty === 0 ? 'danger' : 'warning'}
        message={
          <>
            <AppText variant="bodyStrong">{name}</AppText> {supplyOf(each)}
          </>
        }
        action={access === 'owner' ? refill : undefined}
      />
    );
  };

  return (
    <>
      {low.length > 0 && (
        <View
          role="group"
          aria-label={t('home.refill.title')}
          style={styles.strip}
        >
          {shown.map(renderBanner)}
          {folds && (
            <Button
              variant="link"
              label={
                showsAll
                  ? t('home.refill.fewer')
                  : t('home.refill.more', {number: low.length - shown.length})
              }
              onPress={() => setShowsAll(!showsAll)}
            />
          )}
        </View>
      )}
      <RefillSheet medicineId={refilling} onClose={() => setRefilling(null)} />
    </>
  );
};

const styles = StyleSheet.create({strip: {gap: 8}});
