import { getCalendars } from 'expo-localization';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Button,
  Divider,
  EmptyState,
  ErrorBanner,
  Note,
  RadioRow,
  Screen,
  SearchField,
  useDiscardGuard,
  useToast,
} from '../../components/ui';
import { useAppliance, useUpdateAppliance } from '../../queries/appliances';
import { spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';
import { formatTimeZone } from '../../utils/formatTime';
import { searchTimeZones } from './timeZones';

export function TimeZoneScreen({
  navigation,
  route,
}: RootStackScreenProps<'TimeZone'>) {
  const { id: applianceId, timeZone: savedId } = useAppliance(
    route.params.applianceId,
  );
  const update = useUpdateAppliance(applianceId);
  const showToast = useToast();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState(savedId);
  const { discardSheet, allowLeave } = useDiscardGuard(selectedId !== savedId);
  const phoneId = getCalendars()[0].timeZone ?? savedId;
  const options = useMemo(
    () => searchTimeZones(query, [savedId, phoneId]),
    [query, savedId, phoneId],
  );

  function saveTimeZone() {
    update.mutate(
      { timeZone: selectedId },
      {
        onSuccess() {
          showToast(`Time zone set to ${formatTimeZone(selectedId)}`);
          allowLeave();
          navigation.goBack();
        },
      },
    );
  }

  return (
    <Screen
      title="Time zone"
      scroll={false}
      padded={false}
      top={
        <View style={styles.search}>
          <SearchField
            label="Search city or country"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
      footer={
        <>
          <ErrorBanner error={update.error} />
          <Button
            label="Save"
            disabled={selectedId === savedId}
            loading={update.isPending}
            onPress={saveTimeZone}
          />
        </>
      }
    >
      <FlatList
        data={options}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          query ? null : (
            <Note>
              Care reminders and monthly totals follow the washer’s time zone.
            </Note>
          )
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={
          <EmptyState
            compact
            illustration="location"
            title="No time zone found"
            message="Try your country or the nearest large city."
          />
        }
        renderItem={({ item: { id, city, description } }) => (
          <RadioRow
            title={id === phoneId ? `${city} (this phone)` : city}
            subtitle={description}
            selected={id === selectedId}
            onPress={() => setSelectedId(id)}
          />
        )}
      />
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  listHeader: { paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
