import type {ReactElement, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {sizes} from '../theme/theme';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Card} from './Card';
import {useIsCramped} from './useIsCramped';

type DayCardProps = ViewProps & {
  title: string;
  /** Muted texts after `title`. */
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
  const itemsPerLine = useIsCramped() ? 1 : 2;
  // Explicit line breaks, so that no line ends in a separator. `title` is item 0.
  const detailsText = details
    .map(
      (detail, index) =>
        ((index + 1) % itemsPerLine === 0 ? '\n' : ' · ') + detail,
    )
    .join('');
  return (
    <View {...props} style={styles.frame}>
      <View style={styles.cap}>
        <AppText role="heading" centered style={styles.title}>
          {title}
          <AppText color="muted">{detailsText}</AppText>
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
