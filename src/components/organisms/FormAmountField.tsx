import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {AmountInputCard, type AmountInputCardProps} from './AmountInputCard';

interface FormAmountFieldProps<Values extends FieldValues, Output> extends Omit<
  AmountInputCardProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** An `AmountInputCard` bound to one field of a form. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...cardProps
}: FormAmountFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <AmountInputCard
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...cardProps}
    />
  );
}
