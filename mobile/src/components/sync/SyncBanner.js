import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../context/RecordsContext';
import { space, tones } from '../../utils/theme';
import AppText from '../common/AppText';
import Glyph from '../common/Glyph';
import Row from '../common/Row';

const Strip = ({ tone, icon, text }) =>
  useIsFocused() && (
    <Row role="status" style={[styles.strip, { backgroundColor: tones[tone].fill }]}>
      <Glyph name={icon} size={16} color={tones[tone].text} />
      <AppText variant="label" color={tones[tone].text} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );

const SyncBanner = () => {
  const offline = useSyncStatus((status) => status.offline);
  const problem = useSyncStatus((status) => status.problem);
  if (problem) return <Strip tone="alert" icon="alert-circle-outline" text={problem} />;
  return (
    offline && <Strip tone="waiting" icon="cloud-off-outline" text="Offline — changes will sync" />
  );
};

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingVertical: 6, paddingHorizontal: space.page },
  text: { flexShrink: 1, fontSize: 13 },
});

export default SyncBanner;
