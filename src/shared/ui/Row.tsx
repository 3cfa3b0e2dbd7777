import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {sizes, type Tone} from '../theme/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export type RowProps = AccessibilityProps & {
  label: string;
  /** With a value, the label is the small line above it. */
  value?: string;
  hint?: string;
  icon?: LucideIcon;
  /** Colours the icon and the main line. */
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
};

export const Row = ({
  label,
  value,
  hint,
  icon,
  tone,
  trailing,
  onPress,
  disabled,
  ...accessibility
}: RowProps): ReactElement => {
  const content = (
    <>
      {icon && <Icon icon={icon} color={tone} />}
      <View style={styles.texts}>
        {value !== undefined && (
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
        )}
        <AppText color={tone}>{value ?? label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} />)}
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibility}
      disabled={disabled}
      repeatable={accessibility.role === 'switch'}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible={!trailing} {...accessibility} style={styles.row}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.target,
  },
  texts: {flex: 1, gap: 1},
});
