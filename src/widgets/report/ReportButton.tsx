import FileText from 'lucide-react-native/icons/file-text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useConnection} from '../../features/sync/useSync';
import type {PatientView} from '../../features/view/patientView';
import {Button} from '../../shared/ui/Button';
import {IconButton} from '../../shared/ui/IconButton';
import {Sheet} from '../../shared/ui/sheets/Sheet';
import {useIsCramped} from '../../shared/ui/useIsCramped';
import {ReportForm} from './ReportForm';

type ReportButtonProps = {view: PatientView};

export const ReportButton = ({view}: ReportButtonProps): ReactElement => {
  const {t} = useTranslation();
  // The header shows an Offline label too while there is no connection.
  const isOffline = useConnection() !== 'online';
  const isCompact = useIsCramped() || isOffline;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const button = {
    label: t('report.button'),
    icon: FileText,
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {isCompact ? (
        <IconButton {...button} color="accent" />
      ) : (
        <Button {...button} variant="link" />
      )}
      <Sheet visible={isOpen} title={t('report.title')} onClose={closeSheet}>
        <ReportForm view={view} onClose={closeSheet} />
      </Sheet>
    </>
  );
};
