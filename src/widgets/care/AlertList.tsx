import type {Alert} from '@dosewren/domain';
import {FlashList} from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AlertsQuery} from '../../features/care/useAlerts';
import {useMarkAlertsRead} from '../../features/care/useMarkAlertsRead';
import {useFormat} from '../../features/localisation/useFormat';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {sizes} from '../../shared/theme/theme';
import {themedStyles} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {ErrorBanner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Divider, Gutter} from '../../shared/ui/layout';
import {useRefreshControl} from '../../shared/ui/useRefreshControl';
import {NotLoaded} from '../common/NotLoaded';
import {AlertRow} from './AlertRow';

type Section = 'new' | 'earlier';
type ListItem = {
  alert: Alert;
  section: Section;
  isFirst: boolean;
  isLast: boolean;
};

const buildSectionItems = (section: Section, alerts: Alert[]): ListItem[] =>
  alerts.map((alert, index) => ({
    alert,
    section,
    isFirst: index === 0,
    isLast: index === alerts.length - 1,
  }));

/** One row of a section's card. The first row also renders the section heading. */
const AlertListItem = ({
  alert,
  section,
  isFirst,
  isLast,
}: ListItem): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      {isFirst && (
        <AppText
          role="heading"
          variant="bodyStrong"
          color={section === 'new' ? 'accent' : 'muted'}
          style={styles.heading}
        >
          {t(`alerts.sections.${section}`)}
        </AppText>
      )}
      <View
        style={[
          styles.item,
          isFirst && styles.firstItem,
          isLast && styles.lastItem,
        ]}
      >
        <AlertRow alert={alert} />
        {!isLast && <Divider />}
      </View>
    </>
  );
};

type AlertListProps = {query: AlertsQuery};

const NextPageButton = ({query}: AlertListProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Gutter style={useStyles().footer}>
      {query.isFetchNextPageError && (
        <ErrorBanner message={format.error(query.error)} />
      )}
      <Button
        variant="tinted"
        label={t('alerts.showOlder')}
        onPress={query.fetchNextPage}
        busy={query.isFetchingNextPage}
      />
    </Gutter>
  );
};

export const AlertList = ({query}: AlertListProps): ReactElement => {
  const {t} = useTranslation();
  const refreshControl = useRefreshControl(useRuntime().refresh);
  const newAlertIds = useMarkAlertsRead(query);
  const alerts = query.data?.pages.flatMap(page => page.alerts) ?? [];
  const isNew = (alert: Alert): boolean =>
    !alert.isRead || newAlertIds.has(alert.id);
  const items = [
    ...buildSectionItems('new', alerts.filter(isNew)),
    ...buildSectionItems(
      'earlier',
      alerts.filter(alert => !isNew(alert)),
    ),
  ];

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.alert.id}
      renderItem={({item}) => <AlertListItem {...item} />}
      ListEmptyComponent={
        query.data ? (
          <Card>
            <EmptyState
              icon={Bell}
              title={t('alerts.empty.title')}
              message={t('alerts.empty.message')}
            />
          </Card>
        ) : (
          <NotLoaded error={query.error} />
        )
      }
      ListFooterComponent={
        query.hasNextPage ? <NextPageButton query={query} /> : null
      }
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={refreshControl}
    />
  );
};

const useStyles = themedStyles(({colors}) => ({
  heading: {paddingHorizontal: sizes.cardPadding, paddingBottom: 8},
  item: {paddingHorizontal: sizes.cardPadding, backgroundColor: colors.card},
  firstItem: {
    paddingTop: 4,
    borderTopLeftRadius: sizes.cardRadius,
    borderTopRightRadius: sizes.cardRadius,
  },
  lastItem: {
    marginBottom: sizes.cardGap,
    paddingBottom: 4,
    borderBottomLeftRadius: sizes.cardRadius,
    borderBottomRightRadius: sizes.cardRadius,
  },
  footer: {paddingBottom: sizes.cardGap},
}));
