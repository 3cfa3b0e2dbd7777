import {tallyOf, type Dose} from '@dosewren/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/ui/AppText';
import {Chip} from '../../shared/ui/Chip';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';
import {statusLooks} from '../doses/DoseChips';

const countedStates = ['taken', 'skipped', 'missed'] as const;

type EarlierDosesToggleProps = {
  doses: readonly Dose[];
  isExpanded: boolean;
  onToggle: () => void;
};

export const EarlierDosesToggle = ({
  doses,
  isExpanded,
  onToggle,
}: EarlierDosesToggleProps): ReactElement => {
  const {t} = useTranslation();
  const tally = tallyOf(doses);
  const title = t(isExpanded ? 'home.earlier.hide' : 'home.earlier.show', {
    number: doses.length,
  });
  const chips = countedStates
    .filter(state => tally[state] > 0)
    .map(state => ({
      ...statusLooks[state],
      label: t(`home.earlier.${state}`, {number: tally[state]}),
    }));

  return (
    <Touchable
      aria-label={[title, ...chips.map(chip => chip.label)].join(', ')}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.toggle}
    >
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color="accent">
          {title}
        </AppText>
        <View style={styles.chips}>
          {chips.map(chip => (
            <Chip key={chip.tone} {...chip} />
          ))}
        </View>
      </View>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="accent" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingRight: 8,
  },
  texts: {flex: 1, gap: 4},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
});
