import type {ReactElement} from 'react';
import {Screen} from '../../shared/ui/Screen';

export const SettingsScreen = (): ReactElement => <Screen title="Settings" />;
