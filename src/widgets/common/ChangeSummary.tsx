import type {ChangePreview, Dose, DoseMove} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Banner} from '../../shared/ui/Banner';
import {Gutter} from '../../shared/ui/layout';
import {Row} from '../../shared/ui/Row';

const MoveRow = (move: DoseMove): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const dose = (move.after ?? move.before) as Dose;
  const text = `${format.dayAndTime(dose.scheduledAt, dose.timeZone, now)} · ${format.amount(dose.amount, dose.unit)}`;

  const describe = ({before, after}: DoseMove): string => {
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

  return <Row label={format.medicine(dose)} hint={describe(move)} />;
};

type ChangeSummaryProps = {preview: ChangePreview};

/** What an edit or a zone change does to today, under any gaps that it shortens. */
export const ChangeSummary = ({preview}: ChangeSummaryProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      {preview.shortGaps.map(({lastTaken, next, usualGap}) => (
        <Banner
          key={next.id}
          tone="warning"
          message={t('common.change.shortGap', {
            medicine: format.medicine(next),
            gap: format.duration(next.scheduledAt - lastTaken.takenAt),
            usual: format.duration(usualGap),
          })}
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
        {preview.today.map(move => (
          <MoveRow key={(move.after ?? move.before)?.id} {...move} />
        ))}
      </Gutter>
    </>
  );
};
