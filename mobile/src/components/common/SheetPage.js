import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, space } from '../../utils/theme';
import SyncBanner from '../sync/SyncBanner';
import AppText from './AppText';
import GlyphButton from './GlyphButton';
import Row, { Fill } from './Row';

/** What a sheet holds. Only the footer stays in view, to leave room for fields above a keyboard. */
const SheetPage = ({ title, subtitle, footer, children }) => {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="dialog" aria-label={title} style={styles.page}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        <Row top>
          <Fill>
            <AppText variant="section">{title}</AppText>
            <AppText variant="meta">{subtitle}</AppText>
          </Fill>
          <GlyphButton icon="close" label="Close" color={colors.meta} onPress={navigation.goBack} />
        </Row>
        <SyncBanner />
        {children}
      </BottomSheetScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: space.cards + bottom }]}>{footer}</View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { ...column, flex: 1 },
  fields: { padding: space.page, gap: space.fields },
  footer: {
    paddingHorizontal: space.page,
    paddingTop: space.small,
    gap: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default SheetPage;
