/**
 * Two tabs writing one outbox would lose changes, so one is active at a time. With `takeOver` this
 * tab becomes it; `onLost` is called if another is, now or later.
 */
export const claimStorage = ({ takeOver, onGranted, onLost }) =>
  navigator.locks
    .request('furnished-rentals', takeOver ? { steal: true } : { ifAvailable: true }, (lock) => {
      if (!lock) return onLost();
      onGranted();
      return new Promise(() => {});
    })
    .catch(onLost);
