import {
  addDays,
  amountSchema,
  HOUR,
  instantOf,
  localDateOf,
  localTimeOf,
  typedNumberSchema,
  type Dose,
  type Instant,
  type Intake,
  type LocalDate,
  type TimeOfDay,
} from '@dosewren/domain';
import {z} from 'zod';
import type {Clock} from '../../shared/ports/clock';

/** A dose missed longer ago than this was more likely taken then than now. */
const RECENTLY = 12 * HOUR;
const AS_NEEDED_DAYS_BACK = 30;

export type IntakeValues = {takenAt: Instant; amount: string};

export const suggestedIntake = (dose: Dose, now: Instant): Intake => ({
  takenAt:
    dose.takenAt ??
    (now - dose.scheduledAt > RECENTLY ? dose.scheduledAt : now),
  amount: dose.takenAmount ?? dose.amount,
});

/** A dose due just after midnight may be taken the evening before. */
export const earliestIntakeDate = (dose: Dose): LocalDate =>
  addDays(dose.localDate, dose.kind === 'asNeeded' ? -AS_NEEDED_DAYS_BACK : -1);

/** Changes the day or the clock time of an instant, and keeps the other. */
export const withWallClock = (
  instant: Instant,
  timeZone: string,
  change: {date?: LocalDate; time?: TimeOfDay},
): Instant =>
  instantOf(
    change.date ?? localDateOf(instant, timeZone),
    change.time ?? localTimeOf(instant, timeZone),
    timeZone,
  );

export const intakeSchema = (
  dose: Dose,
  clock: Pick<Clock, 'now'>,
): z.ZodType<Intake, IntakeValues> =>
  z.object({
    takenAt: z
      .number()
      // The server corrects a slow phone's taps, which puts them in its future.
      .refine(at => at <= clock.now() || at === dose.takenAt, 'inFuture')
      .refine(
        at => localDateOf(at, dose.timeZone) >= earliestIntakeDate(dose),
        'tooEarly',
      ),
    amount: typedNumberSchema(amountSchema),
  });
