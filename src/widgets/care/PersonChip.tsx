import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {sizes} from '../../shared/theme/theme';
import {themedStyles} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';

/** The chip is in a fixed header, so its text is truncated and its scaling capped. */
const textProps = {numberOfLines: 1, maxFontSizeMultiplier: 1.2} as const;

type PersonChipProps = {
  label: string;
  /** The visible text, if it differs from `label`. */
  title?: string;
  caption?: string;
  role?: 'radio' | 'button';
  isSelected?: boolean;
  hasMissedDose?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export const PersonChip = ({
  label,
  title = label,
  caption,
  role = 'radio',
  isSelected,
  hasMissedDose,
  onPress,
  style,
}: PersonChipProps): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  const accessibilityLabel = [
    label,
    caption,
    hasMissedDose && t('care.switcher.missedDose'),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      {hasMissedDose && (
        <Icon
          icon={TriangleAlert}
          color={isSelected ? 'danger' : 'onGradient'}
          size={18}
        />
      )}
      <View style={styles.texts}>
        <AppText
          {...textProps}
          variant="bodyStrong"
          color={isSelected ? 'ink' : 'onGradient'}
        >
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText
            {...textProps}
            variant="caption"
            color="muted"
            style={styles.caption}
          >
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles(({colors}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    borderRadius: sizes.radius,
    backgroundColor: colors.panel,
  },
  selectedChip: {
    // The border distinguishes the selection in the dark theme.
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.onGradient,
    backgroundColor: colors.card,
  },
  texts: {flexShrink: 1},
  caption: {marginTop: -3},
}));
