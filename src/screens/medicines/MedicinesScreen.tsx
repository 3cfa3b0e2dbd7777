import type {ReactElement} from 'react';
import {Screen} from '../../shared/ui/Screen';

export const MedicinesScreen = (): ReactElement => <Screen title="Medicines" />;
