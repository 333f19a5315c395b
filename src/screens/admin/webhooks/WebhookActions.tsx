import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionTile,
  ActionTileRow,
} from '../../../components/buttons/ActionTile';
import { useToast } from '../../../components/feedback/Toast';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import {
  useDeleteWebhookMutation,
  useReplaceWebhookSecretMutation,
  useUpdateWebhookMutation,
  type Webhook,
} from '../../../redux/api';
import { SigningSecretSheet } from './SigningSecretSheet';

interface ActionSheetProps {
  webhook: Webhook;
  onClose(): void;
}

export function WebhookActions({
  webhook,
}: {
  webhook: Webhook;
}): ReactElement {
  const { t } = useTranslation('webhooks');
  const [openSheet, setOpenSheet] = useState<'pause' | 'secret' | 'delete'>();
  const sheetProps = { webhook, onClose: () => setOpenSheet(undefined) };

  return (
    <ActionTileRow>
      <ActionTile
        icon={webhook.isEnabled ? Pause : Play}
        label={t(webhook.isEnabled ? 'pause.action' : 'resume.action')}
        onPress={() => setOpenSheet('pause')}
      />
      <ActionTile
        icon={KeyRound}
        label={t('replace.action')}
        onPress={() => setOpenSheet('secret')}
      />
      <ActionTile
        icon={Trash}
        label={t('delete.action')}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'pause' && <PauseSheet {...sheetProps} />}
      {openSheet === 'secret' && <ReplaceSecretSheet {...sheetProps} />}
      {openSheet === 'delete' && <DeleteSheet {...sheetProps} />}
    </ActionTileRow>
  );
}

function PauseSheet({
  webhook: { id, isEnabled },
  onClose,
}: ActionSheetProps): ReactElement {
  const { t } = useTranslation('webhooks');
  const getErrorMessage = useErrorMessage();
  const [updateWebhook, { isLoading, error }] = useUpdateWebhookMutation();
  const action = isEnabled ? 'pause' : 'resume';

  async function confirmChange(): Promise<void> {
    const updateWebhookRequest = { isEnabled: !isEnabled };
    const result = await updateWebhook({ id, updateWebhookRequest });
    if (!result.error) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title={t(`${action}.title`)}
      description={t(`${action}.description`)}
      confirmLabel={t(`${action}.confirm`)}
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={confirmChange}
      onClose={onClose}
    />
  );
}

function ReplaceSecretSheet({
  webhook: { id },
  onClose,
}: ActionSheetProps): ReactElement {
  const { t } = useTranslation('webhooks');
  const getErrorMessage = useErrorMessage();
  const [replaceSecret, { data, isLoading, error }] =
    useReplaceWebhookSecretMutation();

  if (data) {
    return <SigningSecretSheet secret={data.secret} onClose={onClose} />;
  }
  return (
    <ConfirmSheet
      title={t('replace.title')}
      description={t('replace.description')}
      confirmLabel={t('replace.confirm')}
      isDestructive
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={() => replaceSecret({ id })}
      onClose={onClose}
    />
  );
}

function DeleteSheet({
  webhook: { id },
  onClose,
}: ActionSheetProps): ReactElement {
  const { t } = useTranslation('webhooks');
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [deleteWebhook, { isLoading, error }] = useDeleteWebhookMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteWebhook({ id });
    if (!result.error) {
      showToast(t('delete.done'));
      navigation.goBack();
    }
  }

  return (
    <ConfirmSheet
      title={t('delete.title')}
      description={t('delete.description')}
      confirmLabel={t('delete.confirm')}
      isDestructive
      isBusy={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
