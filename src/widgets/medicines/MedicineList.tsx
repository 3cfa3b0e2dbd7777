import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  listMedicines,
  statusFilters,
  type StatusFilter,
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

type MedicineListProps = {view: PatientView};

export const MedicineList = ({view}: MedicineListProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const refreshControl = useRefreshControl(useRuntime().refresh);
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('active');
  const [search, setSearch] = useState('');
  const medicines = useMemo(
    () => listMedicines(view, statusFilter, search),
    [view, statusFilter, search],
  );

  const hasMedicines = view.medicines.length > 0;
  const isOwner = view.access === 'owner';
  const showsAllActive = statusFilter === 'active' && search === '';
  const openEditor = (): void => {
    setStatusFilter('active');
    setSearch('');
    navigation.navigate('MedicineEditor', {});
  };

  return (
    <>
      <FlashList
        data={medicines}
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
          hasMedicines ? (
            <View style={styles.header}>
              <Gutter>
                <SearchField
                  label={t('medicines.search')}
                  value={search}
                  onChangeText={setSearch}
                />
                <Segmented
                  label={t('medicines.filter.label')}
                  options={statusFilters.map(value => ({
                    value,
                    label: t(`medicines.filter.${value}`),
                  }))}
                  value={statusFilter}
                  onChange={setStatusFilter}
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
              statusFilter={statusFilter}
              search={search}
              onFilterChange={setStatusFilter}
              onAdd={isOwner && !hasMedicines ? openEditor : undefined}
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
      {isOwner && hasMedicines && (
        <AddButton label={t('medicines.add')} onPress={openEditor} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {gap: sizes.gutter, paddingBottom: sizes.gutter},
  content: {paddingBottom: ADD_BUTTON_CLEARANCE},
});
