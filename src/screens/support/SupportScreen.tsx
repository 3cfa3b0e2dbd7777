import type {ReactElement} from 'react';
import {Screen} from '../../shared/ui/Screen';

export const SupportScreen = (): ReactElement => <Screen title="Support" />;
