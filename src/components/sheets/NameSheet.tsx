import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../inputs/FormTextField';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { nameSchema } from '../../utils/fieldSchemas';
import { FormSheet } from './FormSheet';

const schema = Joi.object<{ name: string }>({ name: nameSchema });

interface NameSheetProps {
  title: string;
  label: string;
  initialName?: string;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

/** Edits the name of the organisation, a site or a station. */
export function NameSheet({
  title,
  label,
  initialName = '',
  onSave,
  onClose,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const form = useValidatedForm({
    schema,
    defaultValues: { name: initialName },
    errorFields: { site_name_taken: 'name' },
    onSubmit: async ({ name }) => {
      await onSave(name);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={title}
      confirmLabel={t('save')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
