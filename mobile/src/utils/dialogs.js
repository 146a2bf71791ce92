import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';

export const dialogStore = createStore(() => ({ question: null }));

/** Answers the open question, if any, with no. */
export const dropQuestion = () => dialogStore.getState().question?.answer(false);

/** Asks `{title, message, yes, no, danger}` and resolves to whether the user said yes. */
export const ask = (question) =>
  new Promise((resolve) => {
    dropQuestion();
    Keyboard.dismiss();
    const answer = (yes) => {
      dialogStore.setState({ question: null });
      resolve(yes);
    };
    dialogStore.setState({ question: { ...question, answer } });
  });
