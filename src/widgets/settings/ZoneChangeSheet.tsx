import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUpdateSettings} from '../../features/changes/useChanges';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import type {PatientView} from '../../features/view/patientView';
import {previewZone} from '../../features/zones/previewZone';
import {AppText} from '../../shared/ui/AppText';
import {Sheet} from '../../shared/ui/sheets/Sheet';
import {showToast} from '../../shared/ui/toasts/showToast';
import {ChangeSummary} from '../common/ChangeSummary';
import {RequestActions} from '../common/RequestActions';

type ZoneChangeSheetProps = {
  view: PatientView;
  timeZone: string;
  onClose: () => void;
  onChanged?: () => void;
};

/** Open while mounted. It shows what a zone does to today before taking it. */
export const ZoneChangeSheet = ({
  view,
  timeZone,
  onClose,
  onChanged,
}: ZoneChangeSheetProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const update = useUpdateSettings();
  const preview = useMemo(
    () => previewZone(view, timeZone, now),
    [view, timeZone, now],
  );
  const zone = format.zone(timeZone);

  // Home's question goes as soon as the zone changes, and `mutate` calls
  // nothing back after that. A failure shows through `update.error`.
  const confirm = (): Promise<void> =>
    update.mutateAsync({timeZone}).then(
      () => {
        showToast({message: t('settings.zone.done', {zone})});
        onClose();
        onChanged?.();
      },
      () => {},
    );

  return (
    <Sheet
      visible
      title={t('settings.zone.confirmTitle', {zone})}
      onClose={onClose}
    >
      <AppText color="muted" centered>
        {t('settings.zone.message', {time: format.timeAt(now, timeZone)})}
      </AppText>
      <ChangeSummary preview={preview} />
      <RequestActions
        request={update}
        confirmLabel={t(
          preview.shortGaps.length > 0
            ? 'settings.zone.anyway'
            : 'settings.zone.confirm',
        )}
        onConfirm={confirm}
        onClose={onClose}
      />
    </Sheet>
  );
};
