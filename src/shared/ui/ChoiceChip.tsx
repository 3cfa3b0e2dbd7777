import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {sizes} from '../theme/theme';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

type ChoiceChipProps = {
  label: string;
  /** The visible text, where it is shorter than the label. */
  title?: string;
  selected?: boolean;
  onPress: () => void;
  /** One of several, any of several, or a shortcut that is never selected. */
  role?: 'radio' | 'checkbox' | 'button';
  disabled?: boolean;
};

export const ChoiceChip = ({
  label,
  title = label,
  selected = false,
  onPress,
  role = 'radio',
  disabled,
}: ChoiceChipProps): ReactElement => {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      repeatable={role === 'checkbox'}
      onPress={onPress}
      style={[styles.chip, selected ? styles.selected : styles.unselected]}
    >
      <AppText variant="bodyStrong" color={selected ? 'card' : 'ink'} centered>
        {title}
      </AppText>
    </Touchable>
  );
};

type ChoiceGroupProps = {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
};

/** Chips that wrap onto further lines. */
export const ChoiceGroup = ({
  label,
  role = 'radiogroup',
  children,
}: ChoiceGroupProps): ReactElement => (
  <View role={role} aria-label={label} style={useStyles().group}>
    {children}
  </View>
);

const useStyles = themedStyles(({colors, tones}) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: sizes.radius,
  },
  unselected: {backgroundColor: colors.field},
  selected: {backgroundColor: tones.accent.text},
}));
