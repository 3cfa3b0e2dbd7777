import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {sizes} from '../theme/theme';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';

type CardProps = ViewProps & {title?: string};

export const Card = ({
  title,
  style,
  children,
  ...props
}: CardProps): ReactElement => (
  <View {...props} style={[useStyles().card, style]}>
    {title !== undefined && (
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
    )}
    {children}
  </View>
);

const useStyles = themedStyles(({colors}) => ({
  card: {
    gap: 12,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 16,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.card,
  },
}));
