import DateInput from './DateInput';
import FieldFrame from './FieldFrame';
import { useField } from './useField';

/** A day as yyyy-MM-dd, or with `mode="time"` a time as HH:mm. */
const DateField = ({ label, hint, mode = 'date', ...field }) => {
  const { value, error, change } = useField(field);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <DateInput label={label} mode={mode} value={value} wrong={Boolean(error)} onChange={change} />
    </FieldFrame>
  );
};

export default DateField;
