import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { dialogStore } from '../../utils/dialogs';
import { colors, radii, space } from '../../utils/theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import CommitButton from './CommitButton';

// iOS will not present a Modal from the root while a sheet's screen is up.
const Layer = ({ children, ...modal }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  ) : (
    <Modal transparent statusBarTranslucent {...modal}>
      {children}
    </Modal>
  );

/** Shows the question put by `ask`. React Native's own Alert does nothing in a browser. */
const Dialog = () => {
  const question = useStore(dialogStore, (state) => state.question);
  if (!question) return null;
  const { title, message, yes, no = 'Cancel', danger, answer } = question;
  return (
    <Layer aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <View style={styles.box}>
          <ScrollView contentContainerStyle={styles.text}>
            <AppText variant="section">{title}</AppText>
            <AppText>{message}</AppText>
          </ScrollView>
          {yes ? (
            <CommitButton
              title={yes}
              variant={danger ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
          ) : null}
          <ActionButton title={no} variant="outline" onPress={() => answer(false)} />
        </View>
      </View>
    </Layer>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.wide,
    backgroundColor: colors.scrim,
  },
  box: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    padding: 20,
    gap: 12,
    borderRadius: radii.notice,
    backgroundColor: colors.card,
  },
  text: { gap: 12 },
});

export default Dialog;
