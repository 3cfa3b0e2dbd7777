import type {Dose, Intake} from '@dosewren/domain';
import {AccessibilityInfo} from 'react-native';
import type {Runtime} from '../../features/runtime/createRuntime';
import {hideToast, showToast} from '../../shared/ui/toasts/showToast';
import type {DoseActions} from './doseActions';

type Recorder = Pick<DoseActions, 'take' | 'skip' | 'correct' | 'undo'>;
type Outcome = 'taken' | 'skipped' | 'corrected' | 'undone';

/** Runs each command with its haptic and its toast. */
export const createRecorder = (
  {commandsFor, localisation, services, views}: Runtime,
  patientId: string,
  startTapGuard: () => Promise<void>,
  showsSingleDoseToasts: boolean,
): Recorder => {
  const commands = commandsFor(patientId);

  const showOutcome = (outcome: Outcome, doses: Dose[]): void => {
    const {t, format} = localisation;
    const view = views.of(patientId);
    const result = t(`doses.toast.${outcome}`, {
      count: doses.length,
      medicine: format.list(doses.map(format.medicine)),
    });
    if (doses.length === 1 && !showsSingleDoseToasts) {
      AccessibilityInfo.announceForAccessibility(result);
      return;
    }
    // A scheduled dose's row has its own Undo. One in the toast could cover the
    // next row's Taken button and receive that tap.
    const offersUndo =
      (outcome === 'taken' || outcome === 'skipped') &&
      (doses.length > 1 || doses[0]?.kind === 'asNeeded');
    showToast({
      message:
        view?.access === 'record'
          ? t('doses.toast.forPatient', {
              result,
              name: view.patient.displayName,
            })
          : result,
      action: offersUndo
        ? {label: t('common.undo'), onPress: () => undoDoses(doses)}
        : undefined,
    });
  };

  const runCommand = async (
    outcome: Outcome,
    command: () => Promise<(Dose | null)[]>,
  ): Promise<void> => {
    hideToast();
    const tapGuard = startTapGuard();
    try {
      const doses = (await command()).filter(dose => dose !== null);
      if (doses.length > 0) {
        services.haptics.play(outcome === 'taken' ? 'success' : 'selection');
        // Delayed so that the toast cannot receive the second tap of a double tap.
        await tapGuard;
        showOutcome(outcome, doses);
      }
    } catch (error) {
      services.haptics.play('warning');
      showToast({message: localisation.format.error(error), tone: 'danger'});
    }
  };

  const takeOne = (dose: Dose, intake?: Intake): Promise<Dose | null> =>
    dose.kind === 'asNeeded'
      ? commands.takeAsNeeded(dose.medicineId, intake)
      : commands.take(dose, intake);

  const undoDoses = (doses: Dose[]): Promise<void> =>
    runCommand('undone', async () => {
      await Promise.all(doses.map(commands.undo));
      return doses;
    });

  return {
    take: (doses, intake) =>
      runCommand('taken', () =>
        doses.length > 1
          ? commands.takeAll(doses)
          : Promise.all(doses.map(dose => takeOne(dose, intake))),
      ),
    skip: doses =>
      runCommand('skipped', () => Promise.all(doses.map(commands.skip))),
    correct: (dose, intake) =>
      runCommand('corrected', async () => [
        await commands.correct(dose, intake),
      ]),
    undo: dose => undoDoses([dose]),
  };
};
