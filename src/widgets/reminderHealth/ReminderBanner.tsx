import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {stopsReminders} from '../../features/reminders/health/reminderProblems';
import {useReminderHealth} from '../../features/reminders/health/useReminderHealth';
import {Banner} from '../../shared/ui/Banner';
import {toneOf} from './problemLook';
import {useRemedy} from './useRemedy';

/** The worst thing in the way of this phone's reminders, or nothing. */
export const ReminderBanner = (): ReactElement | null => {
  const {t} = useTranslation();
  const {pressing} = useReminderHealth();
  const remedy = useRemedy();

  return pressing ? (
    <Banner
      tone={toneOf(pressing)}
      icon={stopsReminders(pressing) ? BellOff : undefined}
      title={t(`reminderCheck.problems.${pressing}.title`)}
      message={t(`reminderCheck.problems.${pressing}.advice`)}
      onPress={() => remedy(pressing)}
    />
  ) : null;
};
