import {useState, type ReactElement, type ReactNode} from 'react';
import {Row, type RowProps} from '../../shared/ui/Row';
import {Sheet} from '../../shared/ui/sheets/Sheet';

type SheetRowProps = Omit<RowProps, 'onPress'> & {
  title?: string;
  children: (close: () => void) => ReactNode;
};

/** A row that opens a sheet. */
export const SheetRow = ({
  title,
  children,
  ...row
}: SheetRowProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Row {...row} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={title ?? row.label} onClose={close}>
        {children(close)}
      </Sheet>
    </>
  );
};
