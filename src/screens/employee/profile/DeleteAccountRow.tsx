import Joi from 'joi';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useToast } from '../../../components/feedback/Toast';
import { currentPasswordInputProps } from '../../../components/inputs/credentialInputProps';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { ListRow } from '../../../components/lists/ListRow';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useAccount } from '../../../hooks/useAccount';
import { useAppDispatch } from '../../../hooks/useStore';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { DeleteAccountRequest } from '../../../redux/api';
import { deleteAccount } from '../../../redux/slices/sessionSlice';
import { requiredTextSchema } from '../../../utils/fieldSchemas';

const schema = Joi.object<DeleteAccountRequest>({
  currentPassword: requiredTextSchema,
});

export function DeleteAccountRow({
  unsentMarkCount = 0,
}: {
  unsentMarkCount?: number;
}): ReactElement {
  const { t } = useTranslation('privacy');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('deleteAccount.action')}
        icon={Trash}
        color="danger"
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DeleteAccountSheet
          unsentMarkCount={unsentMarkCount}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface DeleteAccountSheetProps {
  unsentMarkCount: number;
  onClose(): void;
}

function DeleteAccountSheet({
  unsentMarkCount,
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation(['privacy', 'account']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { org, employee } = useAccount();
  const form = useValidatedForm({
    schema,
    defaultValues: { currentPassword: '' },
    errorFields: { wrong_password: 'currentPassword' },
    onSubmit: async request => {
      await dispatch(deleteAccount(request));
      showToast(t('deleteAccount.done'));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('deleteAccount.title')}
      description={t(
        employee
          ? 'deleteAccount.description'
          : 'deleteAccount.unlinkedDescription',
        { orgName: org.name },
      )}
      confirmLabel={t('deleteAccount.confirm')}
      isDestructive
      onClose={onClose}
    >
      {unsentMarkCount > 0 && (
        <Banner
          tone="warning"
          message={t('deleteAccount.unsentWarning', { count: unsentMarkCount })}
        />
      )}
      <FormTextField
        {...currentPasswordInputProps}
        control={form.control}
        name="currentPassword"
        label={t('account:password.current')}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
