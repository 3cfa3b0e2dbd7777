import {describeSchedule, type Medicine} from '@dosewren/domain';
import Pill from 'lucide-react-native/icons/pill';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SaveQuestion} from '../../features/editor/useEditor';
import {useFormat} from '../../features/localisation/useFormat';
import {useScheduleWording} from '../../features/medicines/useScheduleWording';
import {AppText} from '../../shared/ui/AppText';
import {Banner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {ConfirmSheet} from '../../shared/ui/sheets/ConfirmSheet';
import {Sheet} from '../../shared/ui/sheets/Sheet';
import {ChangeSummary} from '../common/ChangeSummary';

type SavedMedicineProps = {medicine: Medicine};

const SavedMedicine = ({medicine}: SavedMedicineProps): ReactElement => (
  <Banner
    tone="neutral"
    icon={Pill}
    title={useFormat().medicine(medicine)}
    message={describeSchedule(medicine, useScheduleWording())
      .concat(medicine.instructions ?? [])
      .join('\n')}
  />
);

type QuestionSheetProps = {
  question: SaveQuestion;
  onConfirm: () => void;
  onClose: () => void;
};

export const QuestionSheet = ({
  question: {namesake, change},
  ...actions
}: QuestionSheetProps): ReactElement => {
  const {t} = useTranslation();
  const hasShortGap = Boolean(change?.shortGaps.length);
  const texts = namesake
    ? {
        title: t('editor.ask.sameName', {name: namesake.name}),
        message: t(
          namesake.status === 'active'
            ? 'editor.ask.sameNameActive'
            : 'editor.ask.sameNameArchived',
        ),
      }
    : {title: t(hasShortGap ? 'editor.ask.shortGap' : 'editor.ask.today')};
  return (
    <ConfirmSheet
      visible
      {...texts}
      {...actions}
      confirmLabel={t(
        namesake || hasShortGap ? 'editor.ask.anyway' : 'editor.ask.confirm',
      )}
      cancelLabel={t('editor.ask.keepEditing')}
    >
      {namesake && <SavedMedicine medicine={namesake} />}
      {change && <ChangeSummary preview={change} />}
    </ConfirmSheet>
  );
};

type ConflictSheetProps = SavedMedicineProps & {onClose: () => void};

export const ConflictSheet = ({
  medicine,
  onClose,
}: ConflictSheetProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <Sheet visible title={t('editor.conflict.title')} onClose={onClose}>
      <SavedMedicine medicine={medicine} />
      <AppText color="muted" centered>
        {t('editor.conflict.message')}
      </AppText>
      <Button label={t('editor.conflict.check')} onPress={onClose} />
    </Sheet>
  );
};
