import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LeaveGuard } from '../../../../components/app/LeaveGuard';
import { Button } from '../../../../components/buttons/Button';
import { Banner } from '../../../../components/feedback/Banner';
import { EmptyState } from '../../../../components/feedback/EmptyState';
import { SearchField } from '../../../../components/inputs/SearchField';
import { Screen } from '../../../../components/layout/Screen';
import { TitleBar } from '../../../../components/layout/TitleBar';
import { ListRow } from '../../../../components/lists/ListRow';
import { SearchResultList } from '../../../../components/lists/SearchResultList';
import { Typography } from '../../../../components/text/Typography';
import { useEmployeeSearch } from '../../../../hooks/useEmployeeSearch';
import type { ImportRow } from '../../../../redux/api';
import { formatPinSheet } from '../../../../services/employees/import-files';
import { sizes, spacing } from '../../../../themes';
import { joinDetails } from '../../../../utils/joinDetails';
import { useSharePin, type IssuedPin } from '../useSharePin';
import { useShareCsv } from './useShareCsv';

function hasPin(row: ImportRow): row is ImportRow & IssuedPin {
  return row.temporaryPin !== undefined;
}

/** The temporary PINs of an import, shown once. */
export function IssuedPins({ rows }: { rows: ImportRow[] }): ReactElement {
  const { t } = useTranslation(['import', 'employees', 'common']);
  const navigation = useNavigation();
  const sharePin = useSharePin();
  const shareCsv = useShareCsv('daymark-pins.csv');
  const [query, setQuery] = useState('');
  const [hasShared, setHasShared] = useState(false);
  const pinRows = useMemo(() => rows.filter(hasPin), [rows]);
  const matches = useEmployeeSearch(pinRows, query);
  const leftOutCount = rows.length - pinRows.length;

  async function shareSheet(): Promise<void> {
    setHasShared(await shareCsv(formatPinSheet(pinRows)));
  }

  if (pinRows.length === 0) {
    return (
      <Screen
        footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
      >
        <TitleBar title={t('pins.title')} onBack={navigation.goBack} />
        <EmptyState
          icon={KeyRound}
          title={t('pins.noneTitle')}
          description={t(
            leftOutCount > 0 ? 'pins.noneImported' : 'pins.noneReissued',
          )}
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('common:done')}
            variant="secondary"
            onPress={navigation.goBack}
          />
          <Button
            label={t('pins.share')}
            icon={Share}
            onPress={shareSheet}
            style={styles.shareButton}
          />
        </View>
      }
    >
      <TitleBar
        title={t('pins.title')}
        subtitle={joinDetails(
          t('pins.readyCount', { count: pinRows.length }),
          leftOutCount > 0
            ? t('pins.leftOutCount', { count: leftOutCount })
            : undefined,
        )}
        onBack={navigation.goBack}
      />
      <View style={styles.block}>
        <SearchField
          value={query}
          placeholder={t('employees:search')}
          onChangeText={setQuery}
        />
      </View>
      <SearchResultList
        searchKey={query}
        data={matches}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={joinDetails(item.code, item.site)}
            status={
              <Typography variant="heading" style={styles.pin}>
                {item.temporaryPin}
              </Typography>
            }
            onPress={() => sharePin(item)}
          />
        )}
        ListHeaderComponent={
          query === '' ? (
            <View style={styles.block}>
              <Banner
                tone="warning"
                icon={KeyRound}
                message={t('pins.shownOnce')}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('employees:noMatch.title')} />
        }
      />
      <LeaveGuard
        isActive={!hasShared}
        title={t('pins.leaveTitle')}
        description={t('pins.leaveDescription')}
        confirmLabel={t('pins.leave')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.xs,
    marginBottom: spacing.xs,
  },
  buttons: { flexDirection: 'row', gap: spacing.md },
  shareButton: { flex: 1 },
  pin: { letterSpacing: 1.5 },
});
