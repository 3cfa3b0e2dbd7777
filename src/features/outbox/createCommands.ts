import {
  asNeededDose,
  canUndo,
  doseActionSchema,
  isOpen,
  openDose,
  refillSchema,
  seenAnswerIds,
  type Dose,
  type DoseAction,
  type Intake,
  type Medicine,
  type ShownDose,
} from '@dosewren/domain';
import {nanoid} from 'nanoid';
import type {Clock} from '../../shared/ports/clock';
import {AppError, checked} from '../api/appError';
import type {Accounts} from '../runtime/createAccounts';
import type {Views} from '../view/createViews';
import type {PatientView} from '../view/patientView';
import {createDoubleTapGuard} from './doubleTapGuard';
import type {OutboxEntry} from './outboxEntry';

/**
 * What works offline. Each shows at once and resolves when it is on disk.
 * A tap that has nothing left to do, as the second of a double tap, resolves to null.
 */
export type PatientCommands = {
  /** Resolves to the recorded dose, which `undo` accepts. So do the next four. */
  take(dose: Dose, intake?: Partial<Intake>): Promise<Dose | null>;
  /** Records those still open, all or none. */
  takeAll(doses: ShownDose[]): Promise<Dose[]>;
  takeAsNeeded(
    medicineId: string,
    intake?: Partial<Intake>,
  ): Promise<Dose | null>;
  skip(dose: Dose): Promise<Dose | null>;
  correct(dose: Dose, intake: Intake): Promise<Dose | null>;
  /** Cancels only the Takens and Skips that `dose` shows. */
  undo(dose: Dose): Promise<void>;
  refill(medicineId: string, quantity: number): Promise<Medicine | null>;
};

type Tap = Pick<DoseAction, 'clientId' | 'at'>;
type DoseTap = {dose: Dose; action: DoseAction};

export const createCommands = (
  clock: Clock,
  accounts: Accounts,
  views: Views,
): ((patientId: string) => PatientCommands) => {
  const guard = createDoubleTapGuard(clock);
  const newTap = (): Tap => ({clientId: nanoid(), at: clock.now()});

  const taking = (dose: Dose, tap: Tap, intake?: Partial<Intake>): DoseTap => ({
    dose,
    action: {
      kind: 'taken',
      ...tap,
      takenAt: Math.min(intake?.takenAt ?? tap.at, tap.at),
      amount: intake?.amount ?? dose.amount,
    },
  });

  return patientId => {
    const inView = ({id}: ShownDose): Dose | undefined =>
      views.of(patientId)?.doses.find(dose => dose.id === id);

    const viewWith = (medicineId: string): [PatientView, Medicine] => {
      const view = views.of(patientId);
      const medicine = view?.medicines.find(({id}) => id === medicineId);
      if (!view || !medicine) {
        throw new AppError('not_found');
      }
      return [view, medicine];
    };

    const forPatient = (): Pick<OutboxEntry, 'patientId' | 'patientName'> => {
      if (patientId === accounts.require().id) {
        return {patientId, patientName: null};
      }
      const view = views.of(patientId);
      if (view?.access !== 'record') {
        throw new AppError(view ? 'read_only' : 'no_access');
      }
      return {patientId, patientName: view.patient.displayName};
    };

    /** Returns what `read` sees just after the tap, whatever a reply does next. */
    const enqueueEntries = async <Shown>(
      entries: OutboxEntry[],
      read: () => Shown,
    ): Promise<Shown> => {
      const {outbox, sync, clockSamples} = accounts.require();
      const clockSample = clockSamples.getLatest();
      const saving = outbox.add(
        entries.map(entry => ({...entry, clockSample})),
      );
      const shown = read();
      await saving;
      void sync.run();
      return shown;
    };

    const recordTaps = async (taps: DoseTap[]): Promise<Dose[]> =>
      taps.length === 0
        ? []
        : enqueueEntries(
            taps.map(({dose, action}) => ({
              kind: 'dose',
              ...forPatient(),
              dose,
              action: checked(doseActionSchema, action),
            })),
            () => taps.flatMap(({dose}) => inView(dose) ?? []),
          );

    const recordIf = async (
      isDue: boolean,
      tap: DoseTap,
    ): Promise<Dose | null> =>
      (await recordTaps(isDue ? [tap] : []))[0] ?? null;

    const stillStanding = (shown: Dose, dose: Dose): string[] =>
      seenAnswerIds(shown).filter(id => seenAnswerIds(dose).includes(id));

    return {
      take: (shown, intake) => {
        const dose = inView(shown) ?? shown;
        return recordIf(isOpen(dose), taking(dose, newTap(), intake));
      },

      takeAll: doses =>
        recordTaps(
          doses
            .map(shown => inView(shown) ?? openDose(shown))
            .filter(isOpen)
            .map(dose => taking(dose, newTap())),
        ),

      takeAsNeeded: (medicineId, intake) =>
        guard.once(['take', medicineId, intake?.amount], () => {
          const [{patient}, medicine] = viewWith(medicineId);
          if (medicine.schedule.kind !== 'asNeeded') {
            throw new AppError('edit_conflict');
          }
          const tap = newTap();
          const dose = asNeededDose(medicine, patient, {
            clientId: tap.clientId,
            takenAt: intake?.takenAt ?? tap.at,
            amount: intake?.amount ?? medicine.schedule.amount,
          });
          return recordIf(true, taking(dose, tap, intake));
        }),

      skip: shown => {
        const dose = inView(shown) ?? shown;
        return recordIf(isOpen(dose), {
          dose,
          action: {kind: 'skip', ...newTap()},
        });
      },

      correct: (shown, {takenAt, amount}) => {
        const dose = inView(shown) ?? shown;
        const seen = stillStanding(shown, dose);
        const isChange =
          takenAt !== dose.takenAt || amount !== dose.takenAmount;
        const tap = newTap();
        return recordIf(dose.state === 'taken' && seen.length > 0 && isChange, {
          dose,
          action: {
            kind: 'correct',
            ...tap,
            takenAt: Math.min(takenAt, tap.at),
            amount,
            seen,
          },
        });
      },

      undo: async shown => {
        const dose = inView(shown) ?? shown;
        const seen = stillStanding(shown, dose);
        if (seen.length > 0 && !canUndo(dose, clock.now())) {
          throw new AppError('undo_expired');
        }
        // An undone as-needed dose leaves the view, so only the guard knows of it.
        await guard.once(['undo', seen], () =>
          recordIf(seen.length > 0, {
            dose,
            action: {kind: 'undo', ...newTap(), seen},
          }),
        );
      },

      refill: (medicineId, quantity) =>
        guard.once(['refill', medicineId, quantity], () => {
          const [, {name, strength, unit}] = viewWith(medicineId);
          const action = checked(refillSchema, {
            ...newTap(),
            medicineId,
            quantity,
          });
          return enqueueEntries(
            [
              {
                kind: 'refill',
                ...forPatient(),
                action,
                medicine: {name, strength, unit},
              },
            ],
            () => viewWith(medicineId)[1],
          );
        }),
    };
  };
};
