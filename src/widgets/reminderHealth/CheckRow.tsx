import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReminderProblem} from '../../features/reminders/health/reminderProblems';
import {Row, type RowProps} from '../../shared/ui/Row';
import {toneIcons} from '../../shared/ui/toneIcons';
import {toneOf} from './problemLook';
import {useRemedy} from './useRemedy';

const problemsByCheck = {
  permission: ['denied', 'notAsked'],
  setting: ['switchedOff'],
  channel: ['channelBlocked'],
  exactAlarms: ['inexact'],
  battery: ['battery'],
} satisfies Record<string, ReminderProblem[]>;

export type Check = keyof typeof problemsByCheck;

type CheckRowProps = {check: Check; problems: ReminderProblem[]};

export const CheckRow = ({check, problems}: CheckRowProps): ReactElement => {
  const {t} = useTranslation();
  const remedy = useRemedy();
  const problem = problemsByCheck[check].find(each => problems.includes(each));
  const tone = toneOf(problem);

  const getActionProps = (): Pick<RowProps, 'hint' | 'onPress'> => {
    if (problem) {
      return {
        hint: t(`reminderCheck.problems.${problem}.advice`),
        onPress: () => remedy(problem),
      };
    }
    // Some makers add a battery restriction that the app cannot read.
    return check === 'battery'
      ? {
          hint: t('reminderCheck.checks.battery.makerLimits'),
          onPress: () => remedy('battery'),
        }
      : {};
  };

  return (
    <Row
      icon={toneIcons[tone]}
      tone={tone}
      label={t(`reminderCheck.checks.${check}.label`)}
      value={t(
        problem
          ? `reminderCheck.problems.${problem}.state`
          : `reminderCheck.checks.${check}.fine`,
      )}
      {...getActionProps()}
    />
  );
};
