import type {Dose, Intake} from '@dosewren/domain';
import {createContext, useContext} from 'react';

/** An as-needed dose that is not yet recorded is taken like any other. */
export type DoseActions = {
  /** Asks first when a dosing warning applies. */
  take(doses: Dose[], intake?: Intake): void;
  skip(doses: Dose[]): void;
  correct(dose: Dose, intake: Intake): void;
  undo(dose: Dose): void;
  showDetails(dose: Dose): void;
  /** Asks for the time and amount, then takes or corrects. */
  chooseIntake(dose: Dose): void;
};

export const DoseActionsContext = createContext<DoseActions | null>(null);

/** The same object for as long as the patient is, so it never renders a row again. */
export const useDoseActions = (): DoseActions => {
  const actions = useContext(DoseActionsContext);
  if (!actions) {
    throw new Error('useDoseActions needs a DoseFlow above it.');
  }
  return actions;
};
