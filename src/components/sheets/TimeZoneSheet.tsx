import { FlashList } from '@shopify/flash-list';
import Fuse from 'fuse.js';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../themes';
import { describeTimeZone, listTimeZones } from '../../utils/timeZones';
import { EmptyState } from '../feedback/EmptyState';
import { SearchField } from '../inputs/SearchField';
import { ChoiceRow } from '../lists/ChoiceRow';
import { Sheet } from './Sheet';

interface TimeZoneSheetProps {
  selectedName: string;
  onSelect(name: string): void;
  onClose(): void;
}

export function TimeZoneSheet({
  selectedName,
  onSelect,
  onClose,
}: TimeZoneSheetProps): ReactElement {
  const { t } = useTranslation('app');
  return (
    <Sheet title={t('timeZone.label')} layout="list" onClose={onClose}>
      <TimeZoneList
        selectedName={selectedName}
        onSelect={name => {
          onClose();
          onSelect(name);
        }}
      />
    </Sheet>
  );
}

function TimeZoneList({
  selectedName,
  onSelect,
}: Omit<TimeZoneSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation('app');
  const [query, setQuery] = useState('');
  const [timeZones] = useState(() => [
    describeTimeZone(selectedName),
    ...listTimeZones().filter(({ name }) => name !== selectedName),
  ]);
  const [searchIndex] = useState(
    () =>
      new Fuse(timeZones, {
        keys: [{ name: 'city', weight: 3 }, 'name', 'detail'],
        threshold: 0.3,
        ignoreDiacritics: true,
      }),
  );
  const matches = query.trim()
    ? searchIndex.search(query.trim()).map(({ item }) => item)
    : timeZones;

  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={query}
          placeholder={t('timeZone.search')}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        // A new search starts at the top.
        key={query}
        data={matches}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <ChoiceRow
            title={item.city}
            subtitle={item.detail}
            isSelected={item.name === selectedName}
            onPress={() => onSelect(item.name)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('timeZone.noMatchTitle')}
            description={t('timeZone.noMatchDescription')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.gutter },
});
