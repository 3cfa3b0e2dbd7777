import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccountId} from '../../features/session/useSession';
import {usePatientView} from '../../features/view/usePatientView';
import type {AppScreenProps} from '../../shared/navigation/routes';
import {Screen} from '../../shared/ui/Screen';
import {NotLoaded} from '../../widgets/common/NotLoaded';
import {MedicineEditor} from '../../widgets/editor/MedicineEditor';

export const MedicineEditorScreen = ({
  route,
}: AppScreenProps<'MedicineEditor'>): ReactElement => {
  const {t} = useTranslation();
  const {view, error} = usePatientView(useAccountId());
  const {medicineId} = route.params;
  const title = t(medicineId ? 'editor.titleEdit' : 'editor.titleNew');
  return view ? (
    <MedicineEditor
      title={title}
      view={view}
      medicine={view.medicines.find(({id}) => id === medicineId)}
    />
  ) : (
    <Screen title={title}>
      <NotLoaded error={error} />
    </Screen>
  );
};
