import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../shared/ui/useAnnouncement';
import {RequestActions} from '../common/RequestActions';

type ExportActionsProps = Omit<
  ComponentProps<typeof RequestActions>,
  'confirmLabel'
>;

export const ExportActions = (props: ExportActionsProps): ReactElement => {
  const {t} = useTranslation();
  const progress = props.request.isPending ? t('report.preparing') : undefined;
  useAnnouncement(progress);
  return (
    <RequestActions {...props} confirmLabel={progress ?? t('report.share')} />
  );
};
