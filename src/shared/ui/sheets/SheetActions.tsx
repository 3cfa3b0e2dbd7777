import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ErrorBanner} from '../Banner';
import {Button} from '../Button';
import {Columns} from '../layout';

export type SheetActionsProps = {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  onClose: () => void;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Why the last try failed. */
  error?: string;
};

export const SheetActions = ({
  confirmLabel,
  onConfirm,
  cancelLabel,
  onClose,
  danger,
  busy,
  disabled,
  error,
}: SheetActionsProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <>
      <ErrorBanner message={error} />
      <Columns style={styles.actions}>
        <Button
          variant="plain"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          busy={busy}
          disabled={disabled}
        />
      </Columns>
    </>
  );
};

const styles = StyleSheet.create({actions: {marginTop: 8}});
