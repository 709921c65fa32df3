import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorCodeMessage } from '../../api/errors';
import { Banner, Button, ListGroup, ListRow, Note } from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useEditCareReminder } from '../../queries/careEdits';
import { spacing } from '../../theme';
import { formatDayCount } from './careDates';
import { CARE_PARTS } from './careParts';
import { CareSummary } from './CareSummary';
import { CleanedConfirmation } from './CleanedConfirmation';
import { CleaningStepsSheet } from './CleaningStepsSheet';
import { IntervalSheet } from './IntervalSheet';
import type { CareReminderView } from './useCareReminders';

type Cleaning = Pick<CareReminderView, 'lastCleanedAt' | 'isCleaningAssumed'>;

interface Props {
  reminder: CareReminderView;
  today: string;
}

export function CareCard({ reminder, today }: Props) {
  const { applianceId, part, lastCleanedAt, intervalDays, refusalCode } =
    reminder;
  const { name } = CARE_PARTS[part];
  const editReminder = useEditCareReminder(applianceId, part);
  const isConnected = useIsConnected();
  const [openSheet, setOpenSheet] = useState<'interval' | 'steps' | null>(null);
  const [previousCleaning, setPreviousCleaning] = useState<Cleaning | null>(
    null,
  );
  const canUndo =
    previousCleaning !== null && lastCleanedAt === today && !refusalCode;

  function markCleaned() {
    setPreviousCleaning({
      lastCleanedAt,
      isCleaningAssumed: reminder.isCleaningAssumed,
    });
    editReminder({ lastCleanedAt: today, isCleaningAssumed: false });
  }

  function undoCleaning(cleaning: Cleaning) {
    setPreviousCleaning(null);
    editReminder(cleaning);
  }

  function saveInterval(dayCount: number) {
    setOpenSheet(null);
    if (dayCount !== intervalDays) editReminder({ intervalDays: dayCount });
  }

  return (
    <>
      <ListGroup role="group" aria-label={name}>
        <View style={styles.top}>
          <CareSummary reminder={reminder} today={today} />
          <View style={styles.actions}>
            {canUndo ? (
              <CleanedConfirmation
                onUndo={() => undoCleaning(previousCleaning)}
              />
            ) : (
              <Button
                compact
                variant={reminder.daysUntilDue <= 0 ? 'primary' : 'secondary'}
                icon="checkmark"
                label="Mark cleaned"
                onPress={markCleaned}
              />
            )}
            {reminder.hasUnsentEdit && !isConnected && (
              <Note icon="cloud-upload-outline">
                Saved on this phone. Waiting to sync.
              </Note>
            )}
            {refusalCode && (
              <Banner
                tone="danger"
                title="Your last change wasn’t saved"
                message={getErrorCodeMessage(refusalCode)}
              />
            )}
          </View>
        </View>
        <ListRow
          title="Remind every"
          value={formatDayCount(intervalDays)}
          onPress={() => setOpenSheet('interval')}
        />
        <ListRow
          title="How to clean it"
          onPress={() => setOpenSheet('steps')}
        />
      </ListGroup>
      {openSheet === 'interval' && (
        <IntervalSheet
          reminder={reminder}
          today={today}
          onSave={saveInterval}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'steps' && (
        <CleaningStepsSheet part={part} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingBottom: spacing.card },
  actions: { gap: spacing.md },
});
