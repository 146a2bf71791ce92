import Toast from 'react-native-toast-message';

let warningUntil = 0;

const toast = (tone, title, message, visibilityTime) => {
  // On a quick network the server's objection comes before "Saved", which must not cover it.
  if (tone === 'good' && Date.now() < warningUntil) return;
  if (tone !== 'good') warningUntil = Date.now() + visibilityTime;
  Toast.show({ type: 'notice', props: { tone, title, message }, visibilityTime });
};

export const hideToast = () => Toast.hide();

export const toastSaved = (title = 'Saved') => toast('good', title, undefined, 1500);
export const toastError = (error) => toast('alert', 'Not done', error.message, 6000);

/** What the sync loop has to tell the user about an outbox item. */
export const toastOutcome = ({ kind, item }) => {
  if (kind === 'superseded') {
    return toast(
      'info',
      'This item was updated elsewhere',
      `${item.title}. The newer edit stands.`,
      6000,
    );
  }
  const title = item.state === 'dropped' ? 'Not allowed' : 'Needs attention';
  return toast('alert', `${title}: ${item.title}`, item.last_error, 6000);
};
