import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {getSupply, type Supply} from '../../features/medicines/supply';
import type {Tone} from '../../shared/theme/theme';
import {Columns} from '../../shared/ui/layout';
import {Meter} from '../../shared/ui/Meter';
import type {MedicineProps} from './medicineProps';

const levelTones: Record<Supply['level'], Tone> = {
  unused: 'neutral',
  enough: 'accent',
  low: 'warning',
  out: 'danger',
};

export const SupplyMeters = ({view, medicine}: MedicineProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {days, fullness, level} = getSupply(view, medicine);
  const look = {fraction: fullness, tone: levelTones[level]};
  return (
    <Columns>
      <Meter
        {...look}
        label={t('medicines.stock.inStock')}
        value={format.quantity(medicine.stockQty)}
      />
      <Meter
        {...look}
        label={t('medicines.stock.daysLeft')}
        value={days === null ? '—' : format.quantity(days)}
      />
    </Columns>
  );
};
