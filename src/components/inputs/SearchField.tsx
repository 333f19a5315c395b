import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <TextField
      aria-label={props.placeholder}
      icon={Search}
      autoCapitalize="none"
      returnKeyType="search"
      action={
        props.value !== '' && (
          <IconButton
            icon={X}
            label={t('clearSearch')}
            color="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
