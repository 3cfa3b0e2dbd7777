import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, type Tone} from '../theme/theme';
import {AppText} from './AppText';
import {Button, type ButtonAction} from './Button';
import {IconDisc} from './IconDisc';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonAction;
  tone?: Tone;
};

export const EmptyState = ({
  icon,
  title,
  message,
  action,
  tone,
}: EmptyStateProps): ReactElement => (
  <View style={styles.state}>
    <IconDisc icon={icon} tone={tone} />
    <AppText role="heading" variant="heading" centered>
      {title}
    </AppText>
    {message !== undefined && (
      <AppText color="muted" centered>
        {message}
      </AppText>
    )}
    {action && <Button {...action} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  state: {gap: 10, paddingHorizontal: sizes.cardPadding, paddingVertical: 24},
  action: {alignSelf: 'center', minWidth: 200, maxWidth: '100%', marginTop: 8},
});
