import { useEffect, useEffectEvent, useState } from 'react';

const pollIntervalMs = 250;

/** The current result of `getValue`. The component re-renders only when it changes. */
export function usePolledValue<Value>(getValue: () => Value): Value {
  const [, setPolledValue] = useState(getValue);
  const pollValue = useEffectEvent(() => setPolledValue(getValue()));
  useEffect(() => {
    const interval = setInterval(() => pollValue(), pollIntervalMs);
    return () => clearInterval(interval);
  }, []);
  return getValue();
}
