import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {AppText} from '../../shared/ui/AppText';
import {Gutter} from '../../shared/ui/layout';
import {Sheet} from '../../shared/ui/sheets/Sheet';
import {RequestActions} from '../common/RequestActions';

type ChangeSheetProps = ComponentProps<typeof RequestActions> & {
  title: string;
  message: string;
  children?: ReactNode;
};

/** Confirms a change that only the server can make. It is open while it is mounted. */
export const ChangeSheet = ({
  title,
  message,
  children,
  ...actions
}: ChangeSheetProps): ReactElement => (
  <Sheet visible title={title} onClose={actions.onClose}>
    <Gutter>
      <AppText color="muted" centered>
        {message}
      </AppText>
    </Gutter>
    {children}
    <RequestActions {...actions} />
  </Sheet>
);
