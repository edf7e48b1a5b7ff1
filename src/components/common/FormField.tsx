import {Controller, type Control, type FieldPathByValue, type FieldValues} from 'react-hook-form';
import {Field, type FieldProps} from './Field';

interface Props<Values extends FieldValues, Parsed> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  /** What to say when the form's schema refuses this field. */
  invalid: string;
}

/** A `Field` bound to react-hook-form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  invalid,
  ...props
}: Props<Values, Parsed>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({field: {ref, value, onChange, onBlur}, fieldState}) => (
        <Field
          {...props}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.error && invalid}
        />
      )}
    />
  );
}
