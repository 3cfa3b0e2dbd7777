import type {ChangePreview, Dose, DoseMove} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Banner} from '../../shared/ui/Banner';
import {Gutter} from '../../shared/ui/layout';
import {Row} from '../../shared/ui/Row';

const getDose = (move: DoseMove): Dose =>
  move.before === null ? move.after : (move.after ?? move.before);

type MedicineChangesRowProps = {medicineName: string; moves: DoseMove[]};

const MedicineChangesRow = ({
  medicineName,
  moves,
}: MedicineChangesRowProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();

  const describeMove = (move: DoseMove): string => {
    const {before, after} = move;
    const dose = getDose(move);
    const text = `${format.dayAndTime(dose.scheduledAt, dose.timeZone, now)} · ${format.amount(dose.amount, dose.unit)}`;
    if (!before) {
      return t('common.change.added', {after: text});
    }
    if (!after) {
      return t('common.change.removed', {before: text});
    }
    const shift = after.scheduledAt - before.scheduledAt;
    return shift === 0
      ? t('common.change.resized', {
          after: text,
          amount: format.amount(before.amount, before.unit),
        })
      : t(shift < 0 ? 'common.change.earlier' : 'common.change.later', {
          after: text,
          shift: format.duration(shift),
        });
  };

  return (
    <Row label={medicineName} value={moves.map(describeMove).join('\n')} />
  );
};

type ChangeSummaryProps = {preview: ChangePreview};

/** Lists the short gaps of `preview`, then its changes to today's doses by medicine. */
export const ChangeSummary = ({preview}: ChangeSummaryProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const getName = (move: DoseMove): string => format.medicine(getDose(move));
  const medicineNames = [...new Set(preview.today.map(getName))];
  return (
    <>
      {preview.shortGaps.map(({previous, next, gap, usualGap}) => (
        <Banner
          key={next.id}
          tone="warning"
          message={t(
            previous.state === 'taken'
              ? 'common.change.shortGap'
              : 'common.change.shortGapAfterDue',
            {
              medicine: format.medicine(next),
              gap: format.duration(gap),
              usual: format.duration(usualGap),
            },
          )}
        />
      ))}
      <Gutter>
        <AppText variant="bodyStrong">
          {t(
            preview.today.length > 0
              ? 'common.change.title'
              : 'common.change.none',
          )}
        </AppText>
        {medicineNames.map(name => (
          <MedicineChangesRow
            key={name}
            medicineName={name}
            moves={preview.today.filter(move => getName(move) === name)}
          />
        ))}
      </Gutter>
    </>
  );
};
