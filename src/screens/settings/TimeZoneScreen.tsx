import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocalisation} from '../../features/localisation/useFormat';
import {useAccountId} from '../../features/session/useSession';
import {usePatientView} from '../../features/view/usePatientView';
import {useAnswerTravel} from '../../features/zones/useTravel';
import type {AppScreenProps} from '../../shared/navigation/routes';
import {Screen} from '../../shared/ui/Screen';
import {NotLoaded} from '../../widgets/common/NotLoaded';
import {ZoneList} from '../../widgets/common/ZoneList';
import {ZoneChangeSheet} from '../../widgets/settings/ZoneChangeSheet';

export const TimeZoneScreen = ({
  navigation,
}: AppScreenProps<'TimeZone'>): ReactElement => {
  const {t} = useTranslation();
  const {view, error} = usePatientView(useAccountId());
  const phoneZone = useLocalisation().settings.timeZone;
  const answerTravel = useAnswerTravel();
  const [chosen, setChosen] = useState<string | null>(null);

  const finish = (): void => {
    answerTravel(phoneZone);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen title={t('common.zones.title')} scrolls={!view}>
      {view ? (
        <ZoneList
          value={view.patient.timeZone}
          onChoose={zone =>
            zone === view.patient.timeZone ? finish() : setChosen(zone)
          }
        />
      ) : (
        <NotLoaded error={error} />
      )}
      {view && chosen !== null && (
        <ZoneChangeSheet
          view={view}
          timeZone={chosen}
          onClose={() => setChosen(null)}
          onChanged={finish}
        />
      )}
    </Screen>
  );
};
