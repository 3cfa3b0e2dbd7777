import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {sizes} from '../theme/theme';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Card} from './Card';

type DayCardProps = ViewProps & {
  title: string;
  /** Follow the title in the cap, muted and parted by bars. */
  details?: readonly string[];
};

/** A card under a tinted cap. `style` goes to the card. */
export const DayCard = ({
  title,
  details = [],
  style,
  children,
  ...props
}: DayCardProps): ReactElement => {
  const styles = useStyles();
  return (
    <View {...props} style={styles.frame}>
      <AppText role="heading" centered style={styles.cap}>
        {title}
        <AppText color="muted">
          {details.map(detail => ` | ${detail}`).join('')}
        </AppText>
      </AppText>
      <Card style={style}>{children}</Card>
    </View>
  );
};

const useStyles = themedStyles(({colors}) => ({
  frame: {borderRadius: sizes.cardRadius, backgroundColor: colors.field},
  cap: {paddingHorizontal: sizes.cardPadding, paddingVertical: 10},
}));
