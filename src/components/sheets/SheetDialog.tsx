import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export interface SheetDialogHandle {
  /** Puts the content out of reach of touches and screen readers while its sheet slides away. */
  markClosed(): void;
}

interface SheetDialogProps extends ViewProps {
  ref: Ref<SheetDialogHandle>;
}

/** The content of a sheet, which assistive technology presents as a modal dialog. */
export function SheetDialog({
  ref,
  style,
  ...viewProps
}: SheetDialogProps): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  useImperativeHandle(ref, () => ({ markClosed: () => setIsOpen(false) }), []);
  return (
    <View
      {...viewProps}
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      style={[style, !isOpen && styles.closed]}
    />
  );
}

const styles = StyleSheet.create({
  closed: { pointerEvents: 'none' },
});
