import type {ReactElement} from 'react';
import {Screen} from '../../shared/ui/Screen';

export const HistoryScreen = (): ReactElement => <Screen title="History" />;
