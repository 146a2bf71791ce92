import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import FieldFrame from './FieldFrame';
import OptionList from './OptionList';
import PickerButton from './PickerButton';
import { useField } from './useField';

/**
 * `options` is a list of `{value, label, detail, tag}`, or with `searchLabel` a function from a
 * query to such a list; `text` then names the present choice. An option with its own `onChoose` is
 * an action, not a value.
 */
const DropdownField = ({
  label,
  hint,
  options,
  searchLabel,
  text,
  placeholder,
  disabled,
  ...field
}) => {
  const { value, error, change } = useField(field);
  const [open, setOpen] = useState(false);
  const handleOpen = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View>
        <PickerButton
          label={label}
          text={searchLabel ? text : options.find((option) => option.value === value)?.label}
          placeholder={placeholder}
          icon="chevron-down"
          wrong={Boolean(error)}
          disabled={disabled}
          onPress={handleOpen}
        />
        {open && (
          <OptionList
            label={label}
            value={value}
            options={searchLabel ? options : () => options}
            searchLabel={searchLabel}
            onChoose={(option) => (option.onChoose ?? change)(option.value)}
            onClose={() => setOpen(false)}
          />
        )}
      </View>
    </FieldFrame>
  );
};

export default DropdownField;
