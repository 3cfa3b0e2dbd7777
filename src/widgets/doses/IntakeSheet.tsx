import {
  isTaken,
  limits,
  localDateOf,
  localTimeOf,
  startOfMinute,
  type Dose,
  type Instant,
} from '@dosewren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  earliestIntakeDate,
  intakeSchema,
  suggestedIntake,
  withWallClock,
} from '../../features/doses/intakeForm';
import {
  useDoseWording,
  useZoneLabel,
} from '../../features/doses/useDoseWording';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {useServices} from '../../shared/ports/ServicesContext';
import {AppText} from '../../shared/ui/AppText';
import {ChoiceChip} from '../../shared/ui/ChoiceChip';
import {Columns} from '../../shared/ui/layout';
import {Sheet} from '../../shared/ui/sheets/Sheet';
import {SheetActions} from '../../shared/ui/sheets/SheetActions';
import {DateField} from '../common/DateField';
import {FormTextField} from '../common/FormTextField';
import {TimeField} from '../common/TimeField';
import type {DoseActions} from './doseActions';

type IntakeSheetProps = {dose: Dose; actions: DoseActions; onClose: () => void};

const IntakeForm = ({
  dose,
  actions,
  onClose,
}: IntakeSheetProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useDoseWording();
  const {clock} = useServices();
  const {timeZone} = dose;
  const now = useNow();
  const today = localDateOf(now, timeZone);
  const earliest = earliestIntakeDate(dose);
  const {takenAt, amount} = suggestedIntake(dose, clock.now());
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(intakeSchema(dose, clock)),
    defaultValues: {takenAt, amount: format.quantity(amount)},
  });
  const {field, fieldState} = useController({control, name: 'takenAt'});
  const errorCode = fieldState.error?.message;
  const renderShortcut = (
    label: string,
    getTime: () => Instant,
  ): ReactElement => (
    <ChoiceChip
      label={label}
      selected={startOfMinute(field.value) === startOfMinute(getTime())}
      onPress={() => field.onChange(getTime())}
    />
  );

  return (
    <>
      <AppText color="muted" centered>
        {dose.kind === 'asNeeded'
          ? format.medicine(dose)
          : wording.name(dose, today)}
      </AppText>
      {dose.kind !== 'asNeeded' && dose.scheduledAt <= now && (
        <Columns role="radiogroup" aria-label={t('doses.intake.takeTitle')}>
          {renderShortcut(t('doses.intake.whenDue'), () => dose.scheduledAt)}
          {renderShortcut(t('doses.intake.now'), () => clock.now())}
        </Columns>
      )}
      <Columns>
        <DateField
          label={t('doses.intake.day')}
          value={localDateOf(field.value, timeZone)}
          minimumDate={earliest}
          maximumDate={today}
          error={
            errorCode === 'tooEarly'
              ? t('doses.intake.tooEarly', {date: format.date(earliest)})
              : undefined
          }
          onChange={date =>
            field.onChange(withWallClock(field.value, timeZone, {date}))
          }
        />
        <TimeField
          label={t('doses.intake.time')}
          value={localTimeOf(field.value, timeZone)}
          hint={useZoneLabel(timeZone)}
          error={
            errorCode === 'inFuture' ? t('doses.intake.inFuture') : undefined
          }
          onChange={time =>
            field.onChange(withWallClock(field.value, timeZone, {time}))
          }
        />
      </Columns>
      <FormTextField
        control={control}
        name="amount"
        label={t('doses.intake.amount', {unit: format.unit(dose.unit, 2)})}
        inputMode="decimal"
        selectTextOnFocus
        bounds={limits.amount}
      />
      <SheetActions
        confirmLabel={t(isTaken(dose) ? 'common.save' : 'doses.intake.record')}
        onClose={onClose}
        onConfirm={handleSubmit(intake =>
          isTaken(dose)
            ? actions.correct(dose, intake)
            : actions.take([dose], intake),
        )}
      />
    </>
  );
};

/** Asks when a dose was really taken, and how much of it. */
export const IntakeSheet = (props: IntakeSheetProps): ReactElement => {
  const {t} = useTranslation();
  const title = isTaken(props.dose) ? 'correctTitle' : 'takeTitle';
  return (
    <Sheet visible title={t(`doses.intake.${title}`)} onClose={props.onClose}>
      <IntakeForm {...props} />
    </Sheet>
  );
};
