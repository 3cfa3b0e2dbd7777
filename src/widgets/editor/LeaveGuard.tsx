import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../shared/navigation/routes';
import {ConfirmSheet} from '../../shared/ui/sheets/ConfirmSheet';

/** Asks before any way of leaving drops what was typed. */
export const LeaveGuard = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(useFormState().isDirty, ({data}) => setLeaving(data.action));
  return (
    <ConfirmSheet
      danger
      visible={leaving !== null}
      title={t('editor.leave.title')}
      message={t('editor.leave.message')}
      confirmLabel={t('editor.leave.discard')}
      cancelLabel={t('editor.ask.keepEditing')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
};
