import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useAccount } from '../../hooks/useAccount';
import { useAppDispatch } from '../../hooks/useStore';
import { signOut } from '../../redux/slices/sessionSlice';
import { ChangePasswordSheet } from './ChangePasswordSheet';

interface AccountSectionProps {
  /** Replaces the description in the sign-out confirmation. */
  signOutWarning?: string;
  /** More rows, shown above "Sign out". */
  children?: ReactNode;
}

export function AccountSection({
  signOutWarning,
  children,
}: AccountSectionProps): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { user } = useAccount();
  const [openSheet, setOpenSheet] = useState<'password' | 'signOut'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Section title={t('title')}>
      <Card isList>
        <ListRow
          title={t('password.title')}
          icon={Lock}
          onPress={() => setOpenSheet('password')}
        />
        {children}
        <ListRow
          title={t('signOut.action')}
          subtitle={user.email}
          icon={LogOut}
          color="danger"
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
      </Card>
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('signOut.title')}
          description={signOutWarning ?? t('signOut.description')}
          confirmLabel={t('signOut.action')}
          isDestructive
          onConfirm={() => dispatch(signOut())}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
