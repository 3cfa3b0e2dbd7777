import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Tone} from '../theme/theme';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';

type ChipProps = {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

/** A state, as an icon and a word, so that colour never carries it alone. */
export const Chip = ({
  label,
  icon,
  tone,
  maxFontSizeMultiplier,
  style,
}: ChipProps): ReactElement => (
  <View
    style={[styles.chip, {backgroundColor: useTheme().tones[tone].tint}, style]}
  >
    <Icon icon={icon} color={tone} size={16} />
    <AppText
      variant="captionStrong"
      color={tone}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
    >
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 12,
  },
});
