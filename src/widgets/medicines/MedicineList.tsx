import type {Medicine} from '@dosewren/domain';
import {useFocusEffect} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  listMedicines,
  shelves,
  type Shelf,
} from '../../features/medicines/listMedicines';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import type {PatientView} from '../../features/view/patientView';
import {useAppNavigation} from '../../shared/navigation/routes';
import {sizes} from '../../shared/theme/theme';
import {ADD_BUTTON_CLEARANCE, AddButton} from '../../shared/ui/AddButton';
import {Card} from '../../shared/ui/Card';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {Gutter} from '../../shared/ui/layout';
import {Segmented} from '../../shared/ui/Segmented';
import {useRefreshControl} from '../../shared/ui/useRefreshControl';
import {MedicineRow} from './MedicineRow';
import {NoMedicines} from './NoMedicines';
import {PauseAllCard} from './PauseAllCard';
import {PauseBanner} from './PauseBanner';

const SPARE_ROWS = 6;

type MedicineListProps = {view: PatientView};

export const MedicineList = ({view}: MedicineListProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const refreshControl = useRefreshControl(useRuntime().refresh);
  const [shelf, setShelf] = useState<Shelf>('active');
  const [search, setSearch] = useState('');
  const medicines = useMemo(
    () => listMedicines(view, shelf, search),
    [view, shelf, search],
  );

  // Hidden rows measure nothing, so a covered list would draw all of them to fill itself.
  const list = useRef<FlashListRef<Medicine>>(null);
  const [rowLimit, setRowLimit] = useState(Infinity);
  useFocusEffect(
    useCallback(() => {
      setRowLimit(Infinity);
      return () =>
        setRowLimit(
          (list.current?.computeVisibleIndices().endIndex ?? 0) + SPARE_ROWS,
        );
    }, []),
  );
  const rows = useMemo(
    () => medicines.slice(0, rowLimit),
    [medicines, rowLimit],
  );

  const hasAny = view.medicines.length > 0;
  const isOwner = view.access === 'owner';
  const showsAllActive = shelf === 'active' && search === '';
  const add = (): void => {
    setShelf('active');
    setSearch('');
    navigation.navigate('MedicineEditor', {});
  };

  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({id}) => id}
        renderItem={({item, index}) => (
          <MedicineRow
            view={view}
            medicine={item}
            isFirst={index === 0}
            isLast={index === medicines.length - 1}
          />
        )}
        ListHeaderComponent={
          hasAny ? (
            <View style={styles.header}>
              <Gutter>
                <SearchField
                  label={t('medicines.search')}
                  value={search}
                  onChangeText={setSearch}
                />
                <Segmented
                  label={t('medicines.filter.label')}
                  options={shelves.map(value => ({
                    value,
                    label: t(`medicines.filter.${value}`),
                  }))}
                  value={shelf}
                  onChange={setShelf}
                />
              </Gutter>
              {showsAllActive && <PauseBanner view={view} />}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <Card>
            <NoMedicines
              view={view}
              shelf={shelf}
              search={search}
              onShelf={setShelf}
              onAdd={isOwner && !hasAny ? add : undefined}
            />
          </Card>
        }
        ListFooterComponent={
          isOwner && showsAllActive ? <PauseAllCard view={view} /> : null
        }
        maintainVisibleContentPosition={{disabled: true}}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isOwner && hasAny && (
        <AddButton label={t('medicines.add')} onPress={add} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {gap: sizes.gutter, paddingBottom: sizes.gutter},
  content: {paddingBottom: ADD_BUTTON_CLEARANCE},
});
