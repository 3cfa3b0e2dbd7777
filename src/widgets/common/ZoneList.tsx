import {FlashList} from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLocalisation} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {searchZones} from '../../features/zones/searchZones';
import {sizes} from '../../shared/theme/theme';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {Icon} from '../../shared/ui/Icon';
import {Gutter} from '../../shared/ui/layout';
import {Row} from '../../shared/ui/Row';
import {useIsCramped} from '../../shared/ui/useIsCramped';

type ZoneListProps = {value: string; onChoose: (timeZone: string) => void};

export const ZoneList = ({value, onChoose}: ZoneListProps): ReactElement => {
  const {t} = useTranslation();
  const {format, settings} = useLocalisation();
  const now = useNow();
  const isCramped = useIsCramped();
  const [query, setQuery] = useState('');
  const zones = useMemo(
    () => searchZones(query, [value, settings.timeZone]),
    [query, value, settings.timeZone],
  );

  const getHint = (zone: string): string =>
    [
      isCramped ? format.timeAt(now, zone) : format.zoneOffset(zone, now),
      zone === settings.timeZone
        ? t('common.zones.onPhone')
        : zone.split('/')[0],
    ].join(' · ');

  const renderZone = ({item: zone}: {item: string}): ReactElement => (
    <View style={styles.row}>
      <Row
        role="radio"
        aria-checked={zone === value}
        label={format.zone(zone)}
        hint={getHint(zone)}
        tone={zone === value ? 'accent' : undefined}
        onPress={() => onChoose(zone)}
        trailing={
          <>
            {zone === value && <Icon icon={Check} color="accent" />}
            {!isCramped && (
              <AppText color="muted">{format.timeAt(now, zone)}</AppText>
            )}
          </>
        }
      />
    </View>
  );

  return (
    <>
      <Gutter>
        <SearchField
          label={t('common.zones.search')}
          value={query}
          onChangeText={setQuery}
        />
      </Gutter>
      <Card
        role="radiogroup"
        aria-label={t('common.zones.title')}
        style={styles.card}
      >
        <FlashList
          // A new search starts at the top.
          key={query}
          data={zones}
          renderItem={renderZone}
          keyExtractor={zone => zone}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <EmptyState
              icon={Globe}
              title={t('common.zones.noMatch')}
              message={t('common.zones.noMatchHint')}
            />
          }
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginTop: sizes.gutter,
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: 'hidden',
  },
  list: {paddingVertical: 10},
  row: {paddingHorizontal: sizes.cardPadding, paddingVertical: 6},
});
