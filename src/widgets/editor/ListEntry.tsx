import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/IconButton';

type ListEntryProps = {
  title: string;
  detail?: string;
  removeLabel: string;
  /** Left out for the only entry. */
  onRemove?: () => void;
  children: ReactNode;
};

/** One of a schedule's times or steps. */
export const ListEntry = ({
  title,
  detail,
  removeLabel,
  onRemove,
  children,
}: ListEntryProps): ReactElement => {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.entry}>
      <View style={styles.head}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{title}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          )}
        </View>
        {onRemove && (
          <IconButton
            label={removeLabel}
            icon={Trash}
            color="muted"
            onPress={onRemove}
          />
        )}
      </View>
      <View style={styles.fields}>{children}</View>
    </View>
  );
};

const useStyles = themedStyles(({colors}) => ({
  entry: {marginTop: 4, borderTopWidth: 1, borderTopColor: colors.track},
  head: {flexDirection: 'row', alignItems: 'center'},
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    paddingVertical: 13,
  },
  fields: {gap: 12},
}));
