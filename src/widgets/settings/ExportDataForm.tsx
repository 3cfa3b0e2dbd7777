import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shareAccountData} from '../../features/report/shareExports';
import {useExport} from '../../features/report/useExport';
import {useAccountId} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {Gutter} from '../../shared/ui/layout';
import {ExportActions} from '../report/ExportActions';

type ExportDataFormProps = {onClose: () => void};

export const ExportDataForm = ({
  onClose,
}: ExportDataFormProps): ReactElement => {
  const {t} = useTranslation();
  const accountId = useAccountId();
  const request = useExport(shareAccountData);
  return (
    <>
      <Gutter>
        <AppText color="muted" centered>
          {t('report.account.message')}
        </AppText>
      </Gutter>
      <ExportActions
        request={request}
        onConfirm={() => request.mutate(accountId, {onSuccess: onClose})}
        onClose={onClose}
      />
    </>
  );
};
