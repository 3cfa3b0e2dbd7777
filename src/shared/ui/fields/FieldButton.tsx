import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {usePillStyle} from './Field';

type FieldButtonProps = {
  label: string;
  text: string;
  icon: LucideIcon;
  open: boolean;
  error?: string;
  onPress: () => void;
};

/** Looks like an input, and opens a picker. */
export const FieldButton = ({
  label,
  text,
  icon,
  open,
  error,
  onPress,
}: FieldButtonProps): ReactElement => (
  <Touchable
    aria-label={`${label}: ${text}`}
    onPress={onPress}
    style={[usePillStyle(open, error), styles.button]}
  >
    <AppText>{text}</AppText>
    <Icon icon={icon} size={20} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingVertical: 8,
  },
});
