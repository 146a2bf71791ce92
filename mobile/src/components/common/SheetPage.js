import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, space } from '../../utils/theme';
import AppText from './AppText';
import GlyphButton from './GlyphButton';
import Row, { Fill } from './Row';

/** What a sheet holds: a heading and a footer that stay in view, and fields that scroll. */
const SheetPage = ({ title, subtitle, footer, children }) => {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="dialog" aria-label={title} style={styles.page}>
      <Row style={styles.heading}>
        <Fill>
          <AppText variant="section">{title}</AppText>
          <AppText variant="meta" numberOfLines={2}>
            {subtitle}
          </AppText>
        </Fill>
        <GlyphButton icon="close" label="Close" color={colors.meta} onPress={navigation.goBack} />
      </Row>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </BottomSheetScrollView>
      <View style={[styles.footer, { paddingBottom: space.page + bottom }]}>{footer}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { ...column, flex: 1 },
  heading: { padding: space.page, paddingRight: space.small, paddingBottom: space.small },
  fields: { padding: space.page, paddingTop: space.small, gap: space.fields },
  footer: {
    padding: space.page,
    paddingTop: space.cards,
    gap: space.small,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default SheetPage;
