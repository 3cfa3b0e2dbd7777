import type {ReactElement} from 'react';
import {Screen} from '../../shared/ui/Screen';

export const HomeScreen = (): ReactElement => <Screen title="Home" />;
