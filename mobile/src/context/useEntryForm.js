import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

const SPINNER_DELAY_MS = 150;

/**
 * A form and the running of its actions. `submit(work)` makes a press handler that runs one action
 * at a time and shows a failure under its field, or else as the form's `problem`.
 */
export const useEntryForm = (defaultValues) => {
  const fields = useForm({ defaultValues });
  const [problem, setProblem] = useState(null);
  const [busy, setBusy] = useState(false);
  const phase = useRef('open');

  const showFailure = (error) => {
    const faults = Object.entries(error.body?.fields ?? {}).filter(
      ([name]) => name in fields.getValues(),
    );
    faults.forEach(([name, message], index) =>
      fields.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    setProblem(faults.length > 0 ? { inFields: true } : error);
  };

  const submit = (work) => async () => {
    if (phase.current !== 'open') return;
    phase.current = 'working';
    // A save on the device is over before a spinner could be seen, and drawing one would delay it.
    const spinner = setTimeout(setBusy, SPINNER_DELAY_MS, true);
    if (problem) {
      setProblem(null);
      fields.clearErrors();
    }
    try {
      await work(fields.getValues());
    } catch (error) {
      showFailure(error);
    }
    clearTimeout(spinner);
    if (phase.current === 'done') return;
    phase.current = 'open';
    setBusy(false);
  };

  return {
    fields,
    problem,
    busy,
    submit,
    set: (name, value) => {
      fields.setValue(name, value, { shouldDirty: true });
      fields.clearErrors(name);
    },
    /** Says that all is saved: the form takes no more presses and can be left without a question. */
    finish: () => (phase.current = 'done'),
    isFinished: () => phase.current === 'done',
  };
};
