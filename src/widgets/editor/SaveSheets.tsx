import type {Medicine} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SaveQuestion} from '../../features/editor/useEditor';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {Banner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {ConfirmSheet} from '../../shared/ui/sheets/ConfirmSheet';
import {Sheet} from '../../shared/ui/sheets/Sheet';
import {MedicineSummary} from '../medicines/MedicineSummary';
import {EditSummary} from './EditSummary';

type QuestionSheetProps = {
  question: SaveQuestion;
  onConfirm: () => void;
  onClose: () => void;
};

export const QuestionSheet = ({
  question: {duplicate, change, pastEndDate},
  ...actions
}: QuestionSheetProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const hasShortGap = Boolean(change?.shortGaps.length);

  const getTexts = (): {title: string; message?: string} => {
    if (duplicate) {
      return {
        title: t('editor.ask.sameName', {name: duplicate.name}),
        message: t(
          duplicate.status === 'active'
            ? 'editor.ask.sameNameActive'
            : 'editor.ask.sameNameArchived',
        ),
      };
    }
    if (pastEndDate) {
      return {title: t('editor.ask.ended')};
    }
    return {title: t(hasShortGap ? 'editor.ask.shortGap' : 'editor.ask.today')};
  };

  return (
    <ConfirmSheet
      visible
      {...getTexts()}
      {...actions}
      confirmLabel={t(
        duplicate || hasShortGap || pastEndDate
          ? 'editor.ask.anyway'
          : 'editor.ask.confirm',
      )}
      cancelLabel={t('editor.ask.keepEditing')}
    >
      {duplicate && <MedicineSummary medicine={duplicate} />}
      {pastEndDate && (
        <Banner
          tone="warning"
          message={t('editor.ask.endedOn', {date: format.date(pastEndDate)})}
        />
      )}
      {change && <EditSummary preview={change} />}
    </ConfirmSheet>
  );
};

type ConflictSheetProps = {medicine: Medicine; onClose: () => void};

export const ConflictSheet = ({
  medicine,
  onClose,
}: ConflictSheetProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <Sheet visible title={t('editor.conflict.title')} onClose={onClose}>
      <MedicineSummary medicine={medicine} />
      <AppText color="muted" centered>
        {t('editor.conflict.message')}
      </AppText>
      <Button label={t('editor.conflict.check')} onPress={onClose} />
    </Sheet>
  );
};
