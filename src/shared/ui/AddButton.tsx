import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {sizes} from '../theme/theme';
import {themedStyles} from '../theme/useTheme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const SIZE = 56;

/** The room that a list leaves at its foot, so the button never hides its last row. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * sizes.cardGap;

type AddButtonProps = {label: string; onPress: () => void};

/** Floats at the bottom right of its parent. */
export const AddButton = ({label, onPress}: AddButtonProps): ReactElement => (
  <Touchable aria-label={label} onPress={onPress} style={useStyles().button}>
    <Icon icon={Plus} color="onGradient" size={28} />
  </Touchable>
);

const useStyles = themedStyles(({tones}) => ({
  button: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: sizes.cardGap,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.accent.fill,
  },
}));
