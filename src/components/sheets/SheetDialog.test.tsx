import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Pressable } from 'react-native';
import { SheetDialog, type SheetDialogHandle } from './SheetDialog';

it('hides its controls from screen readers once it is closed', () => {
  const dialogRef = createRef<SheetDialogHandle>();
  render(
    <SheetDialog ref={dialogRef}>
      <Pressable role="button" aria-label="Share" />
    </SheetDialog>,
  );
  expect(screen.getByRole('button', { name: 'Share' })).toBeTruthy();

  act(() => dialogRef.current?.markClosed());

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
