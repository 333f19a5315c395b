import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { BlurEvent, FocusEvent } from 'react-native';

interface SheetKeyboardHandlers {
  onFocus(event: FocusEvent): void;
  onBlur(event: BlurEvent): void;
}

/**
 * Tells the enclosing sheet, if any, which input has the focus. The sheet
 * moves above the keyboard only for an input that it knows about.
 */
export function useSheetKeyboard(): SheetKeyboardHandlers {
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  return {
    onFocus({ nativeEvent: { target } }) {
      keyboardState?.set({ ...keyboardState.get(), target });
    },
    onBlur({ nativeEvent: { target } }) {
      if (keyboardState && keyboardState.get().target === target) {
        keyboardState.set({ ...keyboardState.get(), target: undefined });
      }
    },
  };
}
