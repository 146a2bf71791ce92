import { createStore } from 'zustand/vanilla';

export const dialogStore = createStore(() => ({ question: null }));

/** Asks `{title, message, yes, no, danger}` and resolves to whether the user said yes. */
export const ask = (question) =>
  new Promise((resolve) => {
    dialogStore.getState().question?.answer(false);
    const answer = (yes) => {
      dialogStore.setState({ question: null });
      resolve(yes);
    };
    dialogStore.setState({ question: { ...question, answer } });
  });
