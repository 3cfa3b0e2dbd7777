import type {Dose} from '@dosewren/domain';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {sizes} from '../../shared/theme/theme';
import {themedStyles} from '../../shared/theme/useTheme';
import {DayCard} from '../../shared/ui/DayCard';
import {Divider} from '../../shared/ui/layout';
import {useRefreshControl} from '../../shared/ui/useRefreshControl';
import {DoseRow, type DoseRowProps} from './DoseRow';
import {useGuardedStyle} from './tapGuard';

type DayListProps = {
  cap: Pick<ComponentProps<typeof DayCard>, 'title' | 'details' | 'action'>;
  /** Rendered in the card, before the rows. */
  summary?: ReactNode;
  doses: Dose[];
  getRowProps: (dose: Dose) => DoseRowProps;
  /** Rendered in the card when there are no `doses` and no `summary`. */
  empty: ReactNode;
  above: ReactElement;
  below?: ReactNode;
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: number;
};

/** A virtualised page around one day's card. */
export const DayList = ({
  cap,
  summary,
  doses,
  getRowProps,
  empty,
  above,
  below,
  scrollResetKey,
}: DayListProps): ReactElement => {
  const styles = useStyles();
  const list = useRef<FlashListRef<Dose>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  const renderRow = (dose: Dose, index: number): ReactElement => {
    const row = <DoseRow {...getRowProps(dose)} />;
    const bottomStyle = index < doses.length - 1 && styles.continued;
    return index === 0 && !summary ? (
      <DayCard {...cap} style={bottomStyle}>
        {row}
      </DayCard>
    ) : (
      <View style={[styles.continuation, bottomStyle]}>{row}</View>
    );
  };

  const hasRows = doses.length > 0;
  return (
    <FlashList
      ref={list}
      data={doses}
      keyExtractor={dose => dose.id}
      getItemType={(_, index) => (index === 0 ? 'capped' : 'plain')}
      renderItem={({item, index}) => (
        <View style={styles.page}>{renderRow(item, index)}</View>
      )}
      ListHeaderComponent={
        <>
          {above}
          {(summary || !hasRows) && (
            <View style={styles.page}>
              <DayCard {...cap} style={hasRows && styles.continued}>
                {summary || empty}
                {hasRows && <Divider />}
              </DayCard>
            </View>
          )}
        </>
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
