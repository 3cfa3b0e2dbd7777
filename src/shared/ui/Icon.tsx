import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {textColorOf, type TextColor} from './AppText';

type IconProps = {icon: LucideIcon; color?: TextColor; size?: number};

/** Decoration: the words beside it carry the meaning. */
export const Icon = ({
  icon: Glyph,
  color = 'muted',
  size = 24,
}: IconProps): ReactElement => (
  <View aria-hidden>
    <Glyph
      color={textColorOf(useTheme(), color)}
      size={size}
      strokeWidth={size < 20 ? 2.25 : 1.75}
    />
  </View>
);
