import type {Settings} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useUpdateSettings} from '../../features/changes/useChanges';
import {useFormat} from '../../features/localisation/useFormat';
import {useIsOnline} from '../../features/sync/useSync';
import type {RowProps} from '../../shared/ui/Row';
import {SwitchRow} from '../../shared/ui/SwitchRow';
import {showToast} from '../../shared/ui/toasts/showToast';

type SettingSwitchProps = Pick<RowProps, 'label' | 'hint' | 'icon'> & {
  settings: Settings;
  name: 'notificationsEnabled' | 'repeatReminders' | 'hideMedicineNames';
};

/** Moves at once. If the save fails it moves back and says so, on any screen. */
export const SettingSwitch = ({
  settings,
  name,
  ...row
}: SettingSwitchProps): ReactElement => {
  const format = useFormat();
  const update = useUpdateSettings();
  const save = (value: boolean): void => {
    if (!update.isPending) {
      update
        .mutateAsync({[name]: value})
        .catch(error =>
          showToast({tone: 'danger', message: format.error(error)}),
        );
    }
  };
  const shown = {...settings, ...(update.isPending && update.variables)};
  return (
    <SwitchRow
      {...row}
      value={shown[name]}
      onChange={save}
      disabled={!useIsOnline()}
    />
  );
};
