import type {MedicineLabel} from '@dosewren/domain';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Gutter} from '../../shared/ui/layout';
import {Row} from '../../shared/ui/Row';
import {Sheet} from '../../shared/ui/sheets/Sheet';
import {Touchable} from '../../shared/ui/Touchable';

type MedicineFilterProps = {
  medicines: readonly MedicineLabel[];
  /** Undefined means all of them. */
  chosen: MedicineLabel | undefined;
  onChoose: (medicineId: string | undefined) => void;
};

export const MedicineFilter = ({
  medicines,
  chosen,
  onChoose,
}: MedicineFilterProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('history.filter.title');
  const nameOf = (medicine?: MedicineLabel): string =>
    medicine ? format.medicine(medicine) : t('history.filter.all');

  const renderOption = (medicine?: MedicineLabel): ReactElement => {
    const isChosen = medicine?.id === chosen?.id;
    return (
      <Row
        key={medicine?.id}
        role="radio"
        aria-checked={isChosen}
        label={nameOf(medicine)}
        hint={
          medicine && medicine.status !== 'active'
            ? t(`history.filter.${medicine.status}`)
            : undefined
        }
        tone={isChosen ? 'accent' : undefined}
        trailing={isChosen && <Icon icon={Check} color="accent" />}
        onPress={() => {
          setIsOpen(false);
          onChoose(medicine?.id);
        }}
      />
    );
  };

  return (
    <>
      <Touchable
        aria-label={`${title}: ${nameOf(chosen)}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="bodyStrong" color="accent">
          {nameOf(chosen)}
        </AppText>
        <Icon icon={ChevronDown} color="accent" size={18} />
      </Touchable>
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Gutter role="radiogroup" aria-label={title} style={styles.options}>
          {renderOption()}
          {medicines.map(renderOption)}
        </Gutter>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
  },
  options: {gap: 4},
});
