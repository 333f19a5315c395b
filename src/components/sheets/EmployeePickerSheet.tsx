import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEmployeeSearch } from '../../hooks/useEmployeeSearch';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useListEmployeesQuery, type Employee } from '../../redux/api';
import { sizes } from '../../themes';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { Skeleton } from '../feedback/Skeleton';
import { IconCircle } from '../images/IconCircle';
import { SearchField } from '../inputs/SearchField';
import { ChoiceRow } from '../lists/ChoiceRow';
import { EmployeeRow } from '../lists/EmployeeRow';
import { SearchResultList } from '../lists/SearchResultList';
import { Sheet } from './Sheet';

interface EmployeePickerSheetProps {
  selectedId?: string;
  onSelect(employee: Employee): void;
  /** Adds an "Everyone" row, for a filter. */
  onSelectEveryone?(): void;
  onClose(): void;
}

/** Picks one active or inactive employee, then closes. */
export function EmployeePickerSheet(
  props: EmployeePickerSheetProps,
): ReactElement {
  const { t } = useTranslation('employees');
  return (
    <Sheet title={t('picker.title')} layout="list" onClose={props.onClose}>
      <EmployeeChoices {...props} />
    </Sheet>
  );
}

function EmployeeChoices({
  selectedId,
  onSelect,
  onSelectEveryone,
  onClose,
}: EmployeePickerSheetProps): ReactElement {
  const { t } = useTranslation('employees');
  const getErrorMessage = useErrorMessage();
  const [query, setQuery] = useState('');
  const { data, error, refetch } = useListEmployeesQuery({});
  const matches = useEmployeeSearch(data?.items, query).filter(
    ({ status }) => status === 'active' || status === 'inactive',
  );

  if (!data) {
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
    ) : (
      <Skeleton />
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={query}
          placeholder={t('search')}
          onChangeText={setQuery}
        />
      </View>
      <SearchResultList
        searchKey={query}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EmployeeRow
            employee={item}
            isSelected={item.id === selectedId}
            onPress={employee => {
              onClose();
              onSelect(employee);
            }}
          />
        )}
        ListHeaderComponent={
          onSelectEveryone && query === '' ? (
            <ChoiceRow
              title={t('picker.everyone')}
              leading={<IconCircle icon={Users} />}
              isSelected={selectedId === undefined}
              onPress={() => {
                onClose();
                onSelectEveryone();
              }}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t(query === '' ? 'empty.title' : 'noMatch.title')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.gutter },
});
