import type {Dose} from '@dosewren/domain';
import {FlashList} from '@shopify/flash-list';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {sizes} from '../../shared/theme/theme';
import {themedStyles} from '../../shared/theme/useTheme';
import {DayCard} from '../../shared/ui/DayCard';
import {useRefreshControl} from '../../shared/ui/useRefreshControl';
import {DoseRow, type DoseRowProps} from './DoseRow';
import {useGuardedStyle} from './tapGuard';

type DayListProps = {
  cap: Pick<ComponentProps<typeof DayCard>, 'title' | 'details' | 'action'>;
  doses: Dose[];
  rowPropsOf: (dose: Dose) => DoseRowProps;
  /** In the card, when the day has no doses. */
  empty: ReactNode;
  above: ReactElement;
  below?: ReactNode;
};

/** A scrolling page around a day's card, which draws only the rows in view. */
export const DayList = ({
  cap,
  doses,
  rowPropsOf,
  empty,
  above,
  below,
}: DayListProps): ReactElement => {
  const styles = useStyles();

  const renderRow = (dose: Dose, index: number): ReactElement => {
    const row = <DoseRow {...rowPropsOf(dose)} />;
    const foot = index < doses.length - 1 && styles.continued;
    return index === 0 ? (
      <DayCard {...cap} style={foot}>
        {row}
      </DayCard>
    ) : (
      <View style={[styles.continuation, foot]}>{row}</View>
    );
  };

  return (
    <FlashList
      data={doses}
      keyExtractor={dose => dose.id}
      getItemType={(_, index) => (index === 0 ? 'capped' : 'plain')}
      renderItem={({item, index}) => (
        <View style={styles.page}>{renderRow(item, index)}</View>
      )}
      ListHeaderComponent={above}
      ListEmptyComponent={
        <View style={styles.page}>
          <DayCard {...cap}>{empty}</DayCard>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.page, styles.below]}>{below}</View>
      }
      contentContainerStyle={useGuardedStyle()}
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={useRefreshControl(useRuntime().refresh)}
    />
  );
};

const useStyles = themedStyles(({colors}) => ({
  page: {backgroundColor: colors.page},
  below: {gap: sizes.cardGap, paddingVertical: sizes.cardGap},
  continuation: {
    paddingHorizontal: sizes.cardPadding,
    paddingBottom: sizes.cardGap,
    borderBottomLeftRadius: sizes.cardRadius,
    borderBottomRightRadius: sizes.cardRadius,
    backgroundColor: colors.card,
  },
  continued: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
}));
