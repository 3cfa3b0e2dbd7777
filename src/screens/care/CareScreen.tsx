import type {ReactElement} from 'react';
import {Screen} from '../../shared/ui/Screen';

export const CareScreen = (): ReactElement => <Screen title="Care" />;
