import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { dialogStore } from '../../utils/dialogs';
import { colors, radii, space } from '../../utils/theme';
import ActionButton from './ActionButton';
import AppText from './AppText';

/** Shows the question put by `ask`. React Native's own Alert does nothing in a browser. */
const Dialog = () => {
  const question = useStore(dialogStore, (state) => state.question);
  if (!question) return null;
  const { title, message, yes, no = 'Cancel', danger, answer } = question;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <View style={styles.box}>
          <AppText variant="section">{title}</AppText>
          <ScrollView>
            <AppText>{message}</AppText>
          </ScrollView>
          {yes ? (
            <ActionButton
              title={yes}
              variant={danger ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
          ) : null}
          <ActionButton title={no} variant="outline" onPress={() => answer(false)} />
        </View>
      </View>
    </Modal>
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
});

export default Dialog;
