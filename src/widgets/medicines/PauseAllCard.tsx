import {isPaused} from '@dosewren/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import {canPause} from '../../features/medicines/pauses';
import {useIsOnline} from '../../features/sync/useSync';
import type {PatientView} from '../../features/view/patientView';
import {sizes} from '../../shared/theme/theme';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Row';
import {PauseSheet} from './PauseSheet';

type PauseAllCardProps = {view: PatientView};

/** A medicine that is already paused keeps its own pause. */
export const PauseAllCard = ({
  view: {medicines, today},
}: PauseAllCardProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pausable = medicines.filter(medicine => canPause(medicine, today));
  const pausedNames = medicines
    .filter(medicine => isPaused(medicine, today))
    .map(({name}) => name);
  const note =
    pausedNames.length > 0
      ? t('medicines.pause.alreadyPaused', {
          names: format.list(pausedNames),
          count: pausedNames.length,
        })
      : undefined;
  const title = t('medicines.pause.titleAll');
  return (
    <>
      {pausable.length > 0 && (
        <Card style={styles.card}>
          <Row
            icon={CirclePause}
            label={title}
            hint={t(isOnline ? 'medicines.pause.hint' : 'common.needsInternet')}
            disabled={!isOnline}
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      )}
      {isSheetOpen && (
        <PauseSheet
          title={title}
          medicines={pausable}
          today={today}
          note={note}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({card: {marginTop: sizes.cardGap}});
