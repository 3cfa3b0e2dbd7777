import type {ReactElement} from 'react';
import {Screen} from '../../shared/ui/Screen';

export const AlertsScreen = (): ReactElement => <Screen title="Alerts" />;
