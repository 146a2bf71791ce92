import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { formatDay, plusDays, showDay } from '../../../../core/rules/days.js';
import { staysSleeping } from '../../../../core/rules/figures.js';
import { guestName } from '../../utils/display';
import { colors, radii, tones } from '../../utils/theme';
import AppText from '../common/AppText';
import Tappable from '../common/Tappable';

const DAYS_BEFORE = 2;
const NIGHTS_SHOWN = 120;

/** A unit's nights from just before today. A taken one opens its stay; a free one books it. */
const CalendarStrip = ({ unit, view, bookable }) => {
  const navigation = useNavigation();
  const stays = view.counted.where('stays', 'unit_id', unit.id);

  const renderNight = ({ index }) => {
    const day = plusDays(view.today, index - DAYS_BEFORE);
    const [stay] = staysSleeping(stays, { from: day, to: day });
    const name = stay && guestName(view.shown, stay);
    return (
      <Tappable
        aria-label={`${showDay(day)}: ${name ?? 'free'}`}
        disabled={!stay && !bookable}
        onPress={() =>
          stay
            ? navigation.push('Stay', { id: stay.id })
            : navigation.push('StayForm', { unitId: unit.id, day })
        }
        style={[styles.night, stay && styles.taken, day === view.today && styles.today]}
      >
        <AppText variant="caption">
          {formatDay(day, index === 0 || day.endsWith('-01') ? 'MMM' : 'EEE')}
        </AppText>
        <AppText variant="cardTitle">{Number(day.slice(8))}</AppText>
        <AppText variant="pill" numberOfLines={1} color={stay ? tones.info.text : colors.muted}>
          {name?.split(' ')[0] ?? 'Free'}
        </AppText>
      </Tappable>
    );
  };

  return (
    <FlatList
      horizontal
      data={Array.from({ length: NIGHTS_SHOWN }, (_, index) => index)}
      keyExtractor={String}
      renderItem={renderNight}
      extraData={view}
      initialNumToRender={8}
      windowSize={3}
    />
  );
};

const styles = StyleSheet.create({
  night: {
    width: 54,
    alignItems: 'center',
    marginRight: 4,
    paddingVertical: 8,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  taken: { backgroundColor: tones.info.fill, borderColor: tones.info.border },
  today: { borderColor: colors.accentBright, borderWidth: 2, paddingVertical: 7 },
});

export default CalendarStrip;
