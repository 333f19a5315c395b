import Plus from 'lucide-react-native/icons/plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Card } from '../../../components/layout/Card';
import { QueryContent } from '../../../components/layout/QueryContent';
import { Screen } from '../../../components/layout/Screen';
import { TitleBar } from '../../../components/layout/TitleBar';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Typography } from '../../../components/text/Typography';
import { useAccount } from '../../../hooks/useAccount';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { ScreenProps } from '../../../navigation/types';
import {
  useListAdminsQuery,
  useRemoveAdminMutation,
  type User,
} from '../../../redux/api';
import { AddAdminSheet } from './AddAdminSheet';

export function AdminsScreen({
  navigation,
}: ScreenProps<'Admins'>): ReactElement {
  const { t } = useTranslation('settings');
  const query = useListAdminsQuery({});
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      footer={
        query.data && (
          <Button
            label={t('admins.add')}
            icon={Plus}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <TitleBar title={t('admins.title')} onBack={navigation.goBack} />
      <QueryContent query={query}>
        {({ items }) => (
          <>
            <Typography color="textSecondary">
              {t('admins.description')}
            </Typography>
            <Card isList>
              {items.map(admin => (
                <AdminRow key={admin.id} admin={admin} />
              ))}
            </Card>
          </>
        )}
      </QueryContent>
      {isAdding && <AddAdminSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

/** Administrators remove only each other, so one always remains. */
function AdminRow({ admin }: { admin: User }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const getErrorMessage = useErrorMessage();
  const isCurrentUser = useAccount().user.id === admin.id;
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeAdmin, { isLoading, error, reset }] = useRemoveAdminMutation();
  const { id, email } = admin;

  function closeConfirmation(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmRemoval(): Promise<void> {
    const result = await removeAdmin({ id });
    if (!result.error) {
      closeConfirmation();
    }
  }

  return (
    <>
      <ListRow
        title={email}
        subtitle={isCurrentUser ? t('admins.you') : undefined}
        trailing={
          !isCurrentUser && (
            <IconButton
              icon={UserMinus}
              label={t('admins.removeLabel', { email })}
              color="textSecondary"
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('admins.removeTitle')}
          description={t('admins.removeDescription', { email })}
          confirmLabel={t('common:remove')}
          isDestructive
          isBusy={isLoading}
          errorMessage={error && getErrorMessage(error)}
          onConfirm={confirmRemoval}
          onClose={closeConfirmation}
        />
      )}
    </>
  );
}
