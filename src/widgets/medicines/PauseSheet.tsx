import {
  addDays,
  laterDate,
  type LocalDate,
  type Medicine,
} from '@dosewren/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePauseMedicines} from '../../features/changes/useChanges';
import {Banner} from '../../shared/ui/Banner';
import {Segmented} from '../../shared/ui/Segmented';
import {DateField} from '../common/DateField';
import {ChangeSheet} from './ChangeSheet';

const lengths = ['untilResumed', 'untilDate'] as const;
const DEFAULT_PAUSE_DAYS = 7;

type PauseSheetProps = {
  title: string;
  medicines: readonly Medicine[];
  today: LocalDate;
  /** The end of the pause that is being changed. */
  initialResumesOn?: LocalDate | null;
  note?: string;
  onClose: () => void;
};

export const PauseSheet = ({
  title,
  medicines,
  today,
  initialResumesOn,
  note,
  onClose,
}: PauseSheetProps): ReactElement => {
  const {t} = useTranslation();
  const pausing = usePauseMedicines();
  const [length, setLength] = useState<(typeof lengths)[number]>(
    initialResumesOn ? 'untilDate' : 'untilResumed',
  );
  const [selectedDate, setSelectedDate] = useState(
    initialResumesOn ?? addDays(today, DEFAULT_PAUSE_DAYS),
  );
  const tomorrow = addDays(today, 1);
  const resumesOn =
    length === 'untilDate' ? laterDate(selectedDate, tomorrow) : null;

  return (
    <ChangeSheet
      title={title}
      message={t('medicines.pause.message')}
      confirmLabel={t('medicines.pause.action')}
      request={pausing}
      onConfirm={() =>
        pausing.mutate(
          {medicineIds: medicines.map(({id}) => id), pause: {resumesOn}},
          {onSuccess: onClose},
        )
      }
      onClose={onClose}
    >
      {note !== undefined && <Banner tone="neutral" message={note} />}
      <Segmented
        label={t('medicines.pause.length')}
        options={lengths.map(value => ({
          value,
          label: t(`medicines.pause.${value}`),
        }))}
        value={length}
        onChange={setLength}
      />
      {resumesOn !== null && (
        <DateField
          label={t('medicines.pause.resumesOn')}
          value={resumesOn}
          minimumDate={tomorrow}
          onChange={setSelectedDate}
        />
      )}
    </ChangeSheet>
  );
};
