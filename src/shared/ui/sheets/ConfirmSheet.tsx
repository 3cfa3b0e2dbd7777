import type {ReactElement} from 'react';
import {AppText} from '../AppText';
import {Gutter} from '../layout';
import {Sheet, type SheetProps} from './Sheet';
import {SheetActions, type SheetActionsProps} from './SheetActions';

type ConfirmSheetProps = SheetProps & SheetActionsProps & {message?: string};

export const ConfirmSheet = ({
  visible,
  title,
  message,
  children,
  ...actions
}: ConfirmSheetProps): ReactElement => (
  <Sheet visible={visible} title={title} onClose={actions.onClose}>
    {message !== undefined && (
      <Gutter>
        <AppText color="muted" centered>
          {message}
        </AppText>
      </Gutter>
    )}
    {children}
    <SheetActions {...actions} />
  </Sheet>
);
