import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/buttons/Button';
import { spacing } from '../../themes';

/** A link that belongs to the field above it. */
export function FieldLink(
  props: Pick<ButtonProps, 'label' | 'isBusy' | 'onPress'>,
): ReactElement {
  return <Button {...props} variant="link" style={styles.link} />;
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.md,
    paddingHorizontal: 0,
  },
});
