import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/** False just after mounting: the second half of a double tap must not land on a button that commits. */
export const useArmed = () => {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setArmed, DOUBLE_TAP_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return armed;
};
