import {Children, type ComponentProps, type ReactElement} from 'react';
import {View} from 'react-native';
import {ChoiceGroup} from '../../shared/ui/ChoiceChip';

/** The share of a row that is left for chips after the gaps between them. */
const USABLE_WIDTH_PERCENT = 86;

type ChipGridProps = ComponentProps<typeof ChoiceGroup> & {columnCount: number};

/** Chips of equal width. Large text widens them and wraps the row earlier. */
export const ChipGrid = ({
  columnCount,
  children,
  ...group
}: ChipGridProps): ReactElement => (
  <ChoiceGroup {...group}>
    {Children.map(children, child => (
      <View style={{minWidth: `${USABLE_WIDTH_PERCENT / columnCount}%`}}>
        {child}
      </View>
    ))}
  </ChoiceGroup>
);
