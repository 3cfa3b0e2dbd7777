import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCareCircle} from '../../features/cache/useServerData';
import {useAppNavigation} from '../../shared/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Row';

/** Links the empty Home to the Care tab, until the user has a patient. */
export const CaretakerEntryCard = (): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const patientCount = useCareCircle().data?.patients.length ?? 0;
  if (patientCount > 0) {
    return null;
  }
  return (
    <Card>
      <Row
        icon={HeartHandshake}
        tone="accent"
        label={t('care.entry.title')}
        hint={t('care.entry.hint')}
        onPress={() => navigation.navigate('Tabs', {screen: 'Care'})}
      />
    </Card>
  );
};
