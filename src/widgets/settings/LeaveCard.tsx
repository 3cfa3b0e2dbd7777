import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Row';
import {DeleteAccountForm} from './DeleteAccountForm';
import {SheetRow} from './SheetRow';
import {SignOutSheet} from './SignOutSheet';

export const LeaveCard = (): ReactElement => {
  const {t} = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Card>
      <Row
        icon={LogOut}
        label={t('settings.signOut.label')}
        onPress={() => setIsSigningOut(true)}
      />
      <SheetRow
        icon={Trash}
        tone="danger"
        label={t('settings.delete.label')}
        title={t('settings.delete.title')}
      >
        {close => <DeleteAccountForm onClose={close} />}
      </SheetRow>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Card>
  );
};
