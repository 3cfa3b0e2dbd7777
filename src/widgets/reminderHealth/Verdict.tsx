import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReminderProblem} from '../../features/reminders/health/reminderProblems';
import {AppText} from '../../shared/ui/AppText';
import {IconDisc} from '../../shared/ui/IconDisc';
import {Gutter} from '../../shared/ui/layout';
import {useAnnouncement} from '../../shared/ui/useAnnouncement';
import {toneOf} from './problemLook';

const verdicts = {
  success: {name: 'fine', icon: BellRing},
  warning: {name: 'late', icon: AlarmClock},
  danger: {name: 'blocked', icon: BellOff},
} as const;

type VerdictProps = {worst: ReminderProblem | undefined};

export const Verdict = ({worst}: VerdictProps): ReactElement => {
  const {t} = useTranslation();
  const tone = toneOf(worst);
  const {name, icon} = verdicts[tone];
  const title = t(`reminderCheck.verdicts.${name}.title`);
  useAnnouncement(title);

  return (
    <Gutter>
      <IconDisc icon={icon} tone={tone} />
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      <AppText color="muted" centered>
        {t(`reminderCheck.verdicts.${name}.message`)}
      </AppText>
    </Gutter>
  );
};
