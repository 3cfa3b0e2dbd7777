import type {ReactElement} from 'react';
import {Screen} from '../../shared/ui/Screen';

export const MedicineDetailScreen = (): ReactElement => (
  <Screen title="MedicineDetail" />
);
