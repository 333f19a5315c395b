import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';

interface KeypadEntryOptions {
  maxLength: number;
  onSubmit(value: string): void;
  onActivity(): void;
}

interface KeypadEntry {
  value: string;
  /** Takes a character, `backspace` or `submit`. Stable, so that keys do not re-render. */
  pressKey(key: string): void;
  clearValue(): void;
}

export function useKeypadEntry(options: KeypadEntryOptions): KeypadEntry {
  const { haptics } = usePlatform();
  const [value, setValue] = useState('');
  // Two presses can arrive before the next render.
  const valueRef = useRef(value);
  const optionsRef = useRef(options);
  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  const updateValue = useCallback((nextValue: string) => {
    valueRef.current = nextValue;
    setValue(nextValue);
  }, []);

  const pressKey = useCallback(
    (key: string) => {
      const { maxLength, onSubmit, onActivity } = optionsRef.current;
      haptics.trigger('selection');
      onActivity();
      if (key === 'submit') {
        onSubmit(valueRef.current);
      } else if (key === 'backspace') {
        updateValue(valueRef.current.slice(0, -1));
      } else {
        updateValue((valueRef.current + key).slice(0, maxLength));
      }
    },
    [haptics, updateValue],
  );

  return { value, pressKey, clearValue: () => updateValue('') };
}
