import { useController, useFormContext } from 'react-hook-form';

/** One field of the form around it. While its value is null it shows `follows`, a suggestion. */
export const useField = ({ name, follows, onChange }) => {
  const { clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name });
  return {
    inputRef: field.ref,
    value: field.value ?? follows ?? '',
    error: fieldState.error?.message,
    change: (value) => {
      field.onChange(value);
      if (fieldState.error) clearErrors(name);
      onChange?.(value);
    },
  };
};
