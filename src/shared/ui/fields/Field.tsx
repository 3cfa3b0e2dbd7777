import type {ReactElement, ReactNode} from 'react';
import {
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import {sizes} from '../../theme/theme';
import {themedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {useAnnouncement} from '../useAnnouncement';

export type FieldTexts = {label: string; hint?: string; error?: string};

type FieldProps = FieldTexts & {children: ReactNode};

/** A label over a control, with its error or else its hint below. */
export const Field = ({
  label,
  hint,
  error,
  children,
}: FieldProps): ReactElement => {
  const styles = useStyles();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <AppText variant="caption" color="muted" style={styles.note}>
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText
          role="alert"
          variant="captionStrong"
          color="danger"
          style={styles.note}
        >
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="muted" style={styles.note}>
            {hint}
          </AppText>
        )
      )}
    </View>
  );
};

/** The pill that every kind of input is drawn in. */
export const usePillStyle = (
  focused: boolean,
  error?: string,
): StyleProp<ViewStyle & TextStyle> => {
  const styles = useStyles();
  return [
    styles.pill,
    focused && styles.focused,
    Boolean(error) && styles.invalid,
  ];
};

const useStyles = themedStyles(({colors, tones}) => ({
  field: {gap: 6},
  note: {paddingHorizontal: 16},
  pill: {
    minHeight: sizes.target,
    paddingHorizontal: 14,
    borderRadius: sizes.radius,
    borderWidth: 2,
    borderColor: colors.track,
    backgroundColor: colors.field,
  },
  focused: {borderColor: tones.accent.fill, backgroundColor: colors.card},
  invalid: {borderColor: tones.danger.fill},
}));
