import type {ReactElement} from 'react';
import {Screen} from '../../shared/ui/Screen';

export const ReminderCheckScreen = (): ReactElement => (
  <Screen title="ReminderCheck" />
);
