import type {ReactElement} from 'react';
import {Screen} from '../../shared/ui/Screen';

export const ReminderScreen = (): ReactElement => <Screen title="Reminder" />;
