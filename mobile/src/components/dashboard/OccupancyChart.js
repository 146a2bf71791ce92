import { StyleSheet, View } from 'react-native';
import { showPercent } from '../../utils/display';
import { colors, radii, space } from '../../utils/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Row from '../common/Row';

/** `bars` are `{id, name, percent}`. Each is written out above its bar. */
const OccupancyChart = ({ bars }) => (
  <Card>
    <AppText variant="cardTitle">Occupancy per residence</AppText>
    {bars.map(({ id, name, percent }) => (
      <View key={id} style={styles.bar}>
        <Fact label={name} value={showPercent(percent)} />
        <View style={styles.track}>
          <View style={[styles.filled, { width: `${percent ?? 0}%` }]} />
        </View>
      </View>
    ))}
    <Row spread aria-hidden>
      {['0%', '50%', '100%'].map((tick) => (
        <AppText key={tick} variant="caption">
          {tick}
        </AppText>
      ))}
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  bar: { gap: space.tight, marginTop: space.tight },
  track: {
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  filled: { height: '100%', backgroundColor: colors.accentBright },
});

export default OccupancyChart;
