import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform, StyleSheet } from 'react-native';
import { showDay } from '../../../../core/rules/days.js';
import { colors } from '../../utils/theme';
import PickerButton from './PickerButton';

// The picker is only a dial: its Date holds the wall value in the phone's zone, whichever that is.
const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    pattern: 'yyyy-MM-dd',
    show: showDay,
    toISO: (day) => `${day}T12:00`,
  },
  time: {
    icon: 'clock-outline',
    pattern: 'HH:mm',
    show: String,
    toISO: (time) => `2020-01-15T${time}`,
  },
};

const DateInput = ({ label, mode, value, wrong, onChange }) => {
  const { icon, pattern, show, toISO } = MODES[mode];
  const picker = {
    mode,
    value: parseISO(toISO(value)),
    onValueChange: (event, date) => onChange(format(date, pattern)),
  };

  // iOS draws its own button and pop-over; Android has a dialog.
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        themeVariant="light"
        accentColor={colors.accent}
        style={styles.compact}
      />
    );
  }
  return (
    <PickerButton
      label={label}
      text={show(value)}
      icon={icon}
      wrong={wrong}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
};

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start', minHeight: 48 },
});

export default DateInput;
