import type {ReactElement} from 'react';
import {View} from 'react-native';
import {sizes} from '../theme/theme';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export type ChoiceProps<Value> = {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

export const Segmented = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <AppText
              variant="bodyStrong"
              color={selected ? 'ink' : 'muted'}
              centered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: sizes.radius + 3,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: sizes.radius,
  },
  selected: {backgroundColor: colors.card},
}));
