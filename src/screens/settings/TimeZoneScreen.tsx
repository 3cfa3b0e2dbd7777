import type {ReactElement} from 'react';
import {Screen} from '../../shared/ui/Screen';

export const TimeZoneScreen = (): ReactElement => <Screen title="TimeZone" />;
