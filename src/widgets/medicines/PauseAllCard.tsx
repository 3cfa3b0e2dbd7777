import CirclePause from 'lucide-react-native/icons/circle-pause';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {canPause} from '../../features/medicines/pauses';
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
  const [isAsking, setIsAsking] = useState(false);
  const running = medicines.filter(medicine => canPause(medicine, today));
  const title = t('medicines.pause.titleAll');
  return (
    <>
      {running.length > 0 && (
        <Card style={styles.card}>
          <Row
            icon={CirclePause}
            label={title}
            hint={t('medicines.pause.hint')}
            onPress={() => setIsAsking(true)}
          />
        </Card>
      )}
      {isAsking && (
        <PauseSheet
          title={title}
          medicines={running}
          today={today}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({card: {marginTop: sizes.cardGap}});
