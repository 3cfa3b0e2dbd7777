import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import type {ReminderProblem} from '../../features/reminders/health/reminderProblems';
import {Card} from '../../shared/ui/Card';
import {Divider} from '../../shared/ui/layout';
import {CheckRow, type Check} from './CheckRow';

const checks: Check[] =
  Platform.OS === 'ios'
    ? ['setting', 'permission']
    : ['setting', 'permission', 'channel', 'exactAlarms', 'battery'];

type ChecksCardProps = {problems: ReminderProblem[]};

export const ChecksCard = ({problems}: ChecksCardProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <Card title={t('reminderCheck.checksTitle')}>
      {checks.map((check, index) => (
        <Fragment key={check}>
          {index > 0 && <Divider />}
          <CheckRow check={check} problems={problems} />
        </Fragment>
      ))}
    </Card>
  );
};
