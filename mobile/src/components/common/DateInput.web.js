import { colors, fieldBox, space, type } from '../../utils/theme';

const { paddingHorizontal, ...box } = fieldBox;
const style = {
  ...box,
  ...type.field,
  fontSize: 15,
  width: '100%',
  boxSizing: 'border-box',
  borderStyle: 'solid',
  paddingInline: space.cards,
};

// The phone's picker draws nothing in a browser, which has its own.
const DateInput = ({ label, mode, value, wrong, onChange }) => (
  <input
    type={mode}
    aria-label={label}
    aria-invalid={wrong}
    value={value}
    max={mode === 'date' ? '9999-12-31' : undefined}
    onChange={(event) => onChange(event.target.value)}
    style={wrong ? { ...style, borderColor: colors.danger } : style}
  />
);

export default DateInput;
