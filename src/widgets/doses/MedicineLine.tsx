import type {Medicine} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {MedicineBadge} from '../../shared/ui/MedicineBadge';
import {useIsCramped} from '../../shared/ui/useIsCramped';

type MedicineLineProps = {
  label: Pick<Medicine, 'name' | 'strength'>;
  badge: number | undefined;
  note: string;
  onGradient?: boolean;
};

/** A badge beside a medicine's name, with a note under it. */
export const MedicineLine = ({
  label,
  badge,
  note,
  onGradient,
}: MedicineLineProps): ReactElement => {
  const format = useFormat();
  const isCramped = useIsCramped();
  return (
    <View style={styles.line}>
      {badge !== undefined && !isCramped && (
        <MedicineBadge name={label.name} badge={badge} />
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={onGradient ? 'onGradient' : 'ink'}>
          {format.medicine(label)}
        </AppText>
        <AppText variant="caption" color={onGradient ? 'onGradient' : 'muted'}>
          {note}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
});
