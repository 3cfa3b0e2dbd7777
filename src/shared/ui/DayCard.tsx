import type {ReactElement, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {sizes} from '../theme/theme';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Card} from './Card';

type DayCardProps = ViewProps & {
  title: string;
  /** Follow the title in the cap, muted and parted by bars. */
  details?: readonly string[];
  /** A control at the end of the cap. */
  action?: ReactNode;
};

/** A card under a tinted cap. `style` goes to the card. */
export const DayCard = ({
  title,
  details = [],
  action,
  style,
  children,
  ...props
}: DayCardProps): ReactElement => {
  const styles = useStyles();
  return (
    <View {...props} style={styles.frame}>
      <View style={styles.cap}>
        <AppText role="heading" centered style={styles.title}>
          {title}
          <AppText color="muted">
            {details.map(detail => ` | ${detail}`).join('')}
          </AppText>
        </AppText>
        {action}
      </View>
      <Card style={style}>{children}</Card>
    </View>
  );
};

const useStyles = themedStyles(({colors}) => ({
  frame: {borderRadius: sizes.cardRadius, backgroundColor: colors.field},
  cap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 16,
    paddingHorizontal: sizes.gutter,
  },
  title: {paddingVertical: 10},
}));
