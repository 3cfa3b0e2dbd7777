import {isCurrent, type Medicine} from '@dosewren/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePauseMedicines} from '../../features/changes/useChanges';
import {useFormat} from '../../features/localisation/useFormat';
import {groupByPause, type PauseGroup} from '../../features/medicines/pauses';
import {useIsOnline} from '../../features/sync/useSync';
import type {PatientView} from '../../features/view/patientView';
import {Banner} from '../../shared/ui/Banner';
import {Gutter} from '../../shared/ui/layout';
import {showToast} from '../../shared/ui/toasts/showToast';

type PauseGroupBannerProps = PauseGroup & {view: PatientView};

const PauseGroupBanner = ({
  view,
  medicines,
  resumesOn,
}: PauseGroupBannerProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const pausing = usePauseMedicines();

  const count = medicines.length;
  const isAll =
    count > 1 &&
    count === view.medicines.filter(each => isCurrent(each, view.today)).length;
  const isOwner = view.access === 'owner';
  const names = format.list(medicines.map(({name}) => name));
  const until = resumesOn
    ? t('medicines.pause.bannerUntil', {
        date: format.date(resumesOn, 'weekdayLong'),
      })
    : t('medicines.pause.bannerOpen');

  const resumeMedicines = (): Promise<void> =>
    pausing
      .mutateAsync({medicineIds: medicines.map(({id}) => id), pause: null})
      .then(
        () => showToast({message: t('medicines.pause.resumed')}),
        error => showToast({message: format.error(error), tone: 'danger'}),
      );

  return (
    <Banner
      tone="accent"
      icon={CirclePause}
      title={
        isAll
          ? t('medicines.pause.bannerAll')
          : t('medicines.pause.banner', {names, count})
      }
      message={
        isOwner && !isOnline
          ? `${until} ${t('medicines.pause.resumeOffline')}`
          : until
      }
      action={
        isOwner
          ? {
              label: isAll
                ? t('medicines.pause.resumeAll')
                : t('medicines.pause.resumeNamed', {names}),
              title: t('medicines.pause.resume'),
              onPress: resumeMedicines,
              busy: pausing.isPending,
              disabled: !isOnline,
            }
          : undefined
      }
    />
  );
};

type PauseBannerProps = {
  view: PatientView;
  /** Limits the banner to this medicine. */
  medicine?: Medicine;
};

/** One banner for each pause, in a gutter. Renders nothing without a pause. */
export const PauseBanner = ({
  view,
  medicine,
}: PauseBannerProps): ReactElement | null => {
  const pauses = groupByPause(
    medicine ? [medicine] : view.medicines,
    view.today,
  );
  return pauses.length === 0 ? null : (
    <Gutter>
      {pauses.map(pause => (
        <PauseGroupBanner
          key={`${pause.startedAt}/${pause.resumesOn}`}
          view={view}
          {...pause}
        />
      ))}
    </Gutter>
  );
};
