import ChipRow from './ChipRow';
import FieldFrame from './FieldFrame';
import { useField } from './useField';

const ChoiceField = ({ label, hint, options, ...field }) => {
  const { value, error, change } = useField(field);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <ChipRow label={label} options={options} value={value} onChange={change} />
    </FieldFrame>
  );
};

export default ChoiceField;
