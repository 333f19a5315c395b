import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { TextFieldProps } from './TextField';

// The icon, keyboard and autofill settings of credential fields.

export const emailInputProps = {
  icon: Mail,
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  textContentType: 'username',
} satisfies Partial<TextFieldProps>;

export const currentPasswordInputProps = {
  icon: Lock,
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'current-password',
} satisfies Partial<TextFieldProps>;

export const newPasswordInputProps = {
  ...currentPasswordInputProps,
  autoComplete: 'new-password',
} satisfies Partial<TextFieldProps>;
