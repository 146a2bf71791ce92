import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../../../core/rules/days.js';
import { fromCents, showAmount, toCents } from '../../../../core/rules/money.js';
import { colors, space } from '../../utils/theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Row, { Fill } from '../common/Row';

const HEIGHT = 132;
const LINE = 2;

/** A thin view turned to join two points. */
const segmentStyle = ([x1, y1], [x2, y2]) => {
  const length = Math.hypot(x2 - x1, y2 - y1) + LINE / 2;
  return {
    left: (x1 + x2 - length) / 2,
    top: (y1 + y2 - LINE) / 2,
    width: length,
    transform: [{ rotate: `${Math.atan2(y2 - y1, x2 - x1)}rad` }],
  };
};

/** The axis ends at a round figure: the highest one, rounded up at its second digit. */
const axisTop = (highest) => {
  if (highest === 0) return 100_00;
  const step = Math.max(2 * 10 ** (String(highest).length - 2), 200);
  return Math.ceil(highest / step) * step;
};

const RevenueChart = ({ series: { daily, points }, currency }) => {
  const [width, setWidth] = useState(0);
  const [listed, setListed] = useState(false);
  const nameOf = ({ day }) => formatDay(day, daily ? 'd MMM' : 'MMM yyyy');
  const cents = points.map((point) => toCents(point.amount));
  const highest = Math.max(...cents);
  const top = axisTop(highest);
  // A single point is drawn as a level line.
  const heights = (cents.length > 1 ? cents : [...cents, ...cents]).map(
    (each) => HEIGHT * (1 - each / top),
  );
  const places = heights.map((y, index) => [(width * index) / (heights.length - 1), y]);

  const title = `Revenue by ${daily ? 'day' : 'month'}, in ${currency}`;
  const best = points[cents.indexOf(highest)];
  const labelled = new Set([points[0], points[points.length >> 1], points.at(-1)]);

  return (
    <Card>
      <AppText variant="cardTitle">{title}</AppText>
      <View
        role="img"
        aria-label={`${title}. Highest: ${showAmount(best.amount)}, ${nameOf(best)}.`}
      >
        <Row top style={styles.chart}>
          <View style={styles.yAxis}>
            {[top, top / 2, 0].map((level) => (
              <AppText key={level} variant="caption">
                {showAmount(fromCents(level)).slice(0, -3)}
              </AppText>
            ))}
          </View>
          <Fill>
            <View
              style={styles.plot}
              onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
              <View style={styles.midline} />
              {width > 0 &&
                places
                  .slice(1)
                  .map((place, index) => (
                    <View
                      key={index}
                      style={[styles.segment, segmentStyle(places[index], place)]}
                    />
                  ))}
            </View>
            <Row spread>
              {[...labelled].map((point) => (
                <AppText key={point.day} variant="caption">
                  {nameOf(point)}
                </AppText>
              ))}
            </Row>
          </Fill>
        </Row>
      </View>
      <ActionButton
        variant="link"
        title={listed ? 'Hide the figures' : 'Show as figures'}
        onPress={() => setListed(!listed)}
      />
      {listed &&
        points.map((point) => (
          <Fact key={point.day} label={nameOf(point)} value={showAmount(point.amount)} />
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  chart: { marginTop: space.cards },
  yAxis: {
    height: HEIGHT + 16,
    marginTop: -8,
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  plot: {
    height: HEIGHT,
    marginBottom: space.tight,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  midline: { top: HEIGHT / 2 - 1, height: 1, backgroundColor: colors.border },
  segment: {
    position: 'absolute',
    height: LINE,
    borderRadius: LINE,
    backgroundColor: colors.accentBright,
  },
});

export default RevenueChart;
