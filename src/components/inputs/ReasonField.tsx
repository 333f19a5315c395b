import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { Chip } from '../buttons/Chip';
import { FormTextField } from './FormTextField';

interface ReasonFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Common reasons, each of which fills the field in one tap. */
  suggestions: readonly string[];
}

export function ReasonField<Values extends FieldValues>({
  control,
  name,
  suggestions,
}: ReasonFieldProps<Values>): ReactElement {
  const { t } = useTranslation('corrections');
  const { field } = useController({ control, name });
  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name={name}
        label={t('reason.label')}
        placeholder={t('reason.placeholder')}
        autoCorrect
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <View style={styles.suggestions}>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={field.value === suggestion}
            onPress={() => field.onChange(suggestion)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
});
