import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/IconDisc';
import {NeedsInternet} from '../common/NeedsInternet';

type StepCardProps = {
  icon: LucideIcon;
  heading: string;
  message: string;
  children: ReactNode;
};

/** One step of signing in: what is asked and why, then its fields. */
export const StepCard = ({
  icon,
  heading,
  message,
  children,
}: StepCardProps): ReactElement => (
  <Card style={styles.card}>
    <IconDisc icon={icon} />
    <AppText role="heading" variant="title" centered>
      {heading}
    </AppText>
    <AppText color="muted" centered style={styles.message}>
      {message}
    </AppText>
    {children}
    <NeedsInternet />
  </Card>
);

const styles = StyleSheet.create({
  card: {paddingVertical: 24},
  message: {marginTop: -4, marginBottom: 8},
});
