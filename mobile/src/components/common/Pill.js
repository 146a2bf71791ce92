import { clsx } from 'clsx';
import { StyleSheet } from 'react-native';
import { radii, space, tones } from '../../utils/theme';
import AppText from './AppText';

const toneOf = (status) =>
  clsx({
    good: ['available', 'paid', 'active'].includes(status),
    info: ['occupied', 'checked_in', 'booked', 'today'].includes(status),
    waiting: ['cleaning', 'pending', 'invited'].includes(status),
    alert: ['maintenance', 'flagged', 'overdue'].includes(status),
  }) || 'past';

/** A tag coloured by its status, or nothing without one. */
const Pill = ({ status, label = status }) => {
  if (!status) return null;
  const tone = tones[toneOf(status)];
  return (
    <AppText variant="pill" color={tone.text} style={[styles.pill, { backgroundColor: tone.fill }]}>
      {label}
    </AppText>
  );
};

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.cards,
    paddingVertical: space.tight,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});

export default Pill;
