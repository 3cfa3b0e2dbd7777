import type {ReactElement} from 'react';
import {Screen} from '../../shared/ui/Screen';

export const MedicineEditorScreen = (): ReactElement => (
  <Screen title="MedicineEditor" />
);
