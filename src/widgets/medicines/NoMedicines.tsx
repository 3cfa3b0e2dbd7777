import Archive from 'lucide-react-native/icons/archive';
import Pill from 'lucide-react-native/icons/pill';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  listMedicines,
  type StatusFilter,
} from '../../features/medicines/listMedicines';
import type {PatientView} from '../../features/view/patientView';
import {EmptyState} from '../../shared/ui/EmptyState';

type NoMedicinesProps = {
  view: PatientView;
  statusFilter: StatusFilter;
  search: string;
  onFilterChange: (statusFilter: StatusFilter) => void;
  /** Given while there is no other add button. */
  onAdd?: () => void;
};

/** Why the list is empty, and what to do next. */
export const NoMedicines = ({
  view,
  statusFilter,
  search,
  onFilterChange,
  onAdd,
}: NoMedicinesProps): ReactElement => {
  const {t} = useTranslation();

  if (search.trim() !== '' && view.medicines.length > 0) {
    const other = statusFilter === 'active' ? 'archived' : 'active';
    const advice =
      listMedicines(view, other, search).length > 0
        ? {
            action: {
              label: t(`medicines.empty.lookIn.${other}`),
              onPress: () => onFilterChange(other),
            },
          }
        : {message: t('medicines.empty.noMatch')};
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('medicines.empty.noMatchTitle')}
        {...advice}
      />
    );
  }
  if (statusFilter === 'archived' && view.medicines.length > 0) {
    return (
      <EmptyState
        icon={Archive}
        tone="neutral"
        title={t('medicines.empty.archivedTitle')}
        message={t('medicines.empty.archived')}
      />
    );
  }
  return (
    <EmptyState
      icon={Pill}
      title={t(
        view.medicines.length > 0
          ? 'medicines.empty.activeTitle'
          : 'medicines.empty.title',
      )}
      message={
        view.access === 'owner'
          ? t('medicines.empty.own')
          : t('medicines.empty.followed', {name: view.patient.displayName})
      }
      action={onAdd && {label: t('medicines.add'), onPress: onAdd}}
    />
  );
};
