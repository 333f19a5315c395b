import Joi from 'joi';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { ListRow } from '../../../components/lists/ListRow';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useAccount } from '../../../hooks/useAccount';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
  useGetOrgQuery,
  useScheduleOrgDeletionMutation,
  type ScheduleOrgDeletionRequest,
} from '../../../redux/api';
import { nameSchema } from '../../../utils/fieldSchemas';
import { CancelDeletionSheet } from './CancelDeletionSheet';

const schema = Joi.object<ScheduleOrgDeletionRequest>({ orgName: nameSchema });

/** Schedules the organisation's deletion, or cancels the scheduled one. */
export function DeleteOrgRow(): ReactElement {
  const { t } = useTranslation('privacy');
  const { formatDate } = useDateFormat();
  const dueAt = useGetOrgQuery().data?.deletionDueAt;
  const [openSheet, setOpenSheet] = useState<'delete' | 'cancel'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <ListRow
        title={t(dueAt ? 'deleteOrg.undo' : 'deleteOrg.action')}
        subtitle={
          dueAt
            ? t('deleteOrg.scheduled', { date: formatDate(dueAt) })
            : undefined
        }
        icon={dueAt ? Undo : Trash}
        color={dueAt ? 'success' : 'danger'}
        trailing={null}
        onPress={() => setOpenSheet(dueAt ? 'cancel' : 'delete')}
      />
      {openSheet === 'delete' && <DeleteOrgSheet onClose={closeSheet} />}
      {openSheet === 'cancel' && <CancelDeletionSheet onClose={closeSheet} />}
    </>
  );
}

function DeleteOrgSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('privacy');
  const { org } = useAccount();
  const [scheduleDeletion] = useScheduleOrgDeletionMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { orgName: '' },
    errorFields: { org_name_mismatch: 'orgName' },
    onSubmit: async scheduleOrgDeletionRequest => {
      await scheduleDeletion({ scheduleOrgDeletionRequest }).unwrap();
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('deleteOrg.title')}
      description={t('deleteOrg.description')}
      confirmLabel={t('deleteOrg.confirm')}
      isDestructive
      onClose={onClose}
    >
      <Banner tone="warning" message={t('deleteOrg.exportAdvice')} />
      <FormTextField
        control={form.control}
        name="orgName"
        label={t('deleteOrg.nameLabel', { orgName: org.name })}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
