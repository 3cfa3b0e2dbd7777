import {Children, type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {sizes} from '../theme/theme';
import {themedStyles} from '../theme/useTheme';

/** Cards run from edge to edge. Anything else on a page sits in a gutter. */
export const Gutter = ({style, ...props}: ViewProps): ReactElement => (
  <View {...props} style={[useStyles().gutter, style]} />
);

/** Two to a line, or one under another when their text needs the room. */
export const Columns = ({
  style,
  children,
  ...props
}: ViewProps): ReactElement => {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.columns, style]}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
};

/** The dark ground that small text needs on a gradient. */
export const Panel = ({style, ...props}: ViewProps): ReactElement => (
  <View {...props} style={[useStyles().panel, style]} />
);

export const Divider = (): ReactElement => <View style={useStyles().divider} />;

const useStyles = themedStyles(({colors}) => ({
  gutter: {gap: 12, paddingHorizontal: sizes.gutter},
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  column: {flexGrow: 1, minWidth: '47%', maxWidth: '100%'},
  panel: {
    gap: 8,
    padding: 16,
    borderRadius: sizes.radius,
    backgroundColor: colors.panel,
  },
  divider: {height: 1, backgroundColor: colors.field},
}));
