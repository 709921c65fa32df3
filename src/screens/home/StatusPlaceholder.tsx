import { StyleSheet, View } from 'react-native';
import { getErrorCode, getErrorMessage } from '../../api/errors';
import type { Appliance } from '../../api/generated';
import { spacing } from '../../theme';
import { ActionCard } from './ActionCard';
import { HomeHeader } from './HomeHeader';
import { StatusDial } from './StatusDial';
import { StatusTileRow } from './StatusTileRow';

const EMPTY_TILES = [
  { label: 'Door', value: '–' },
  { label: 'Remote start', value: '–' },
];

type Props = { appliance: Appliance; error: Error | null; onRetry: () => void };

/** Has the layout of the status section, so that nothing moves when the first status arrives. */
export function StatusPlaceholder({ appliance, error, onRetry }: Props) {
  const isOffline = getErrorCode(error) === 'noConnection';
  const failureTitle = isOffline ? 'No connection' : 'The status didn’t load';
  return (
    <>
      <HomeHeader
        appliance={appliance}
        statusLine={{
          text: error ? 'Status unavailable' : 'Connecting',
          dotColor: error ? 'headerOffline' : 'dialStale',
        }}
      >
        <StatusDial
          content={
            error
              ? { caption: 'Status is', value: 'Unknown' }
              : { caption: 'Checking', value: '···' }
          }
          isStale
          drumContent={error ? null : 'air'}
          isMoving
        />
        <StatusTileRow tiles={EMPTY_TILES} />
      </HomeHeader>
      <View style={styles.actions}>
        {error ? (
          <ActionCard
            title={failureTitle}
            message={
              isOffline
                ? 'Check your Wi-Fi or mobile data'
                : getErrorMessage(error)
            }
            action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
          />
        ) : (
          <ActionCard
            tone="neutral"
            title="One moment"
            message="Getting your washer’s status"
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.screen },
});
