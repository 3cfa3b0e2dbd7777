import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EntryScreenProps} from '../../shared/navigation/routes';
import {Screen} from '../../shared/ui/Screen';
import {ZoneList} from '../../widgets/common/ZoneList';

export const FirstRunZoneScreen = ({
  navigation,
  route,
}: EntryScreenProps<'FirstRunZone'>): ReactElement => {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.zones.title')} scrolls={false}>
      <ZoneList
        value={route.params.timeZone}
        onChoose={timeZone => navigation.popTo('FirstRun', {timeZone})}
      />
    </Screen>
  );
};
