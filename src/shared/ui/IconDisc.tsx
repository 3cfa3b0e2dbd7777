import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/theme';
import {useTheme} from '../theme/useTheme';
import {GradientFill} from './GradientFill';
import {Icon} from './Icon';

type IconDiscProps = {icon: LucideIcon; tone?: Tone};

/** The picture at the head of a page or an empty list. */
export const IconDisc = ({
  icon,
  tone = 'accent',
}: IconDiscProps): ReactElement => {
  const {tint, shade} = useTheme().tones[tone];
  return (
    <View style={styles.disc}>
      <GradientFill colors={[shade, tint]} direction="rising" />
      <Icon icon={icon} color={tone} size={34} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'center',
    padding: 21,
    borderRadius: 30,
    overflow: 'hidden',
  },
});
