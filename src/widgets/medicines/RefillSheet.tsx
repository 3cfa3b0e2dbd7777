import {limits} from '@dosewren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {
  previewRefill,
  refillFormSchema,
} from '../../features/medicines/refillForm';
import {useCommands} from '../../features/outbox/useOutbox';
import {useAccountId} from '../../features/session/useSession';
import {usePatientView} from '../../features/view/usePatientView';
import {ChoiceChip} from '../../shared/ui/ChoiceChip';
import {Sheet} from '../../shared/ui/sheets/Sheet';
import {SheetActions} from '../../shared/ui/sheets/SheetActions';
import {showToast} from '../../shared/ui/toasts/showToast';
import {FormTextField} from '../common/FormTextField';
import type {MedicineProps} from './medicineProps';

type RefillFormProps = MedicineProps & {onClose: () => void};

const RefillForm = ({
  view,
  medicine,
  onClose,
}: RefillFormProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const commands = useCommands(view.patient.id);
  const {control, handleSubmit, setValue} = useForm({
    resolver: zodResolver(refillFormSchema),
    defaultValues: {quantity: ''},
  });
  const typed = useWatch({control, name: 'quantity'});
  const amountOf = (quantity: number): string =>
    format.amount(quantity, medicine.unit);

  const refill = useMutation({
    mutationFn: (quantity: number) => commands.refill(medicine.id, quantity),
    onSuccess: refilled => {
      onClose();
      if (refilled) {
        showToast({
          message: t('medicines.refill.done', {
            name: refilled.name,
            amount: amountOf(refilled.stockQty),
          }),
        });
      }
    },
  });
  const submit = handleSubmit(({quantity}) => refill.mutate(quantity));

  const describeResult = (): string => {
    // While it is being saved, the stock already holds it.
    const result = !refill.isPending && previewRefill(view, medicine, typed);
    if (!result) {
      return t('medicines.refill.now', {amount: amountOf(medicine.stockQty)});
    }
    const amount = amountOf(result.stockQty);
    return result.daysLeft === null
      ? t('medicines.refill.result', {amount})
      : t('medicines.refill.resultDays', {amount, count: result.daysLeft});
  };

  const [last] = medicine.recentRefills;
  return (
    <>
      <FormTextField
        control={control}
        name="quantity"
        label={t('medicines.refill.quantity')}
        hint={describeResult()}
        bounds={{min: 0.01, max: limits.refillQuantity}}
        inputMode="decimal"
        autoFocus={!last}
        onSubmitEditing={() => submit()}
      />
      {last && (
        <ChoiceChip
          role="button"
          label={t('medicines.refill.again', {amount: amountOf(last.quantity)})}
          onPress={() =>
            setValue('quantity', format.quantity(last.quantity), {
              shouldValidate: true,
            })
          }
        />
      )}
      <SheetActions
        confirmLabel={t('medicines.refill.action')}
        onConfirm={submit}
        onClose={onClose}
        busy={refill.isPending}
        error={refill.error ? format.error(refill.error) : undefined}
      />
    </>
  );
};

type RefillSheetProps = {
  /** One of the user's own medicines. Null keeps the sheet closed. */
  medicineId: string | null;
  onClose: () => void;
};

export const RefillSheet = ({
  medicineId,
  onClose,
}: RefillSheetProps): ReactElement | null => {
  const {t} = useTranslation();
  const {view} = usePatientView(useAccountId());
  const medicine = view?.medicines.find(({id}) => id === medicineId);
  return view && medicine ? (
    <Sheet
      visible
      title={t('medicines.refill.title', {name: medicine.name})}
      onClose={onClose}
    >
      <RefillForm view={view} medicine={medicine} onClose={onClose} />
    </Sheet>
  ) : null;
};
