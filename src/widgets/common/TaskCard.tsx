import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../../shared/theme/theme';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/IconDisc';
import {NeedsInternet} from './NeedsInternet';

type TaskCardProps = {
  icon: LucideIcon;
  tone?: Tone;
  heading: string;
  message: string;
  children: ReactNode;
};

/** A screen's one task, which needs a connection: what it is, then its controls. */
export const TaskCard = ({
  icon,
  tone,
  heading,
  message,
  children,
}: TaskCardProps): ReactElement => (
  <Card style={styles.card}>
    <IconDisc icon={icon} tone={tone} />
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
