import { isEqual, subMinutes } from 'date-fns';
import { useState } from 'react';
import type { Appliance, RunOptions } from '../../api/generated';
import { CommandFeedback } from '../../components/CommandFeedback';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  QueryView,
  Sheet,
  SkeletonList,
} from '../../components/ui';
import type { CommandController } from '../../queries/commands';
import { useCourseHistory } from '../../queries/history';
import { useRunEstimate } from '../../queries/runEstimate';
import { formatDayAndTime, formatTime } from '../../utils/formatTime';
import { useNow } from '../../utils/useNow';
import {
  findLastFinishAt,
  getFinishTimeError,
  listQuickChoices,
} from './finishTime';
import { FinishTimeFields } from './FinishTimeFields';
import { QuickChoices } from './QuickChoices';

const PURPOSE_LABELS = {
  reserve: { title: 'Reserve finish', confirmPrefix: 'Reserve for' },
  change: { title: 'Change finish time', confirmPrefix: 'Change to' },
};

type Props = {
  purpose: keyof typeof PURPOSE_LABELS;
  appliance: Appliance;
  courseId: string;
  options: RunOptions;
  defaultFinishAt: string | undefined;
  command: CommandController;
  onConfirm: (finishAt: Date) => void;
  onClose: () => void;
};

export function FinishTimeSheet({
  purpose,
  appliance,
  courseId,
  options,
  defaultFinishAt,
  command,
  onConfirm,
  onClose,
}: Props) {
  const { title, confirmPrefix } = PURPOSE_LABELS[purpose];
  const estimateQuery = useRunEstimate(appliance.id, courseId, options);
  const now = useNow(estimateQuery.data?.clockOffsetMinutes);
  const { data: history = [] } = useCourseHistory(appliance.id);
  const [chosenFinishAt, setChosenFinishAt] = useState<Date | null>(null);
  // Until the user chooses, the sheet follows a change that another member makes.
  const finishAt =
    chosenFinishAt ?? (defaultFinishAt ? new Date(defaultFinishAt) : null);

  const estimate = estimateQuery.data;
  const window = estimate?.reservationWindow;
  const quickChoices = window
    ? listQuickChoices(window, now, findLastFinishAt(history))
    : [];
  // The first proposal is stored, so that it cannot move while the user reads it.
  if (window && !finishAt)
    setChosenFinishAt(
      quickChoices[0]?.finishAt ?? new Date(window.earliestFinishAt),
    );

  if (!window || !finishAt) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <QueryView
          query={estimateQuery}
          skeleton={<SkeletonList rowCount={3} />}
          compact
        >
          {() => (
            <EmptyState
              compact
              illustration="reserveFinish"
              title="This wash can’t be reserved"
              message="Try shorter settings, or start it now."
            />
          )}
        </QueryView>
      </Sheet>
    );
  }

  const error = getFinishTimeError(finishAt, window, now);
  const isUnchanged =
    purpose === 'change' &&
    defaultFinishAt !== undefined &&
    isEqual(finishAt, defaultFinishAt);
  const startAt = subMinutes(finishAt, estimate.durationMinutes);

  function changeFinishAt(nextFinishAt: Date) {
    if (command.isPending) return;
    command.reset();
    setChosenFinishAt(nextFinishAt);
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          {error ? (
            <Banner tone="danger" message={error} />
          ) : (
            <CommandFeedback command={command} />
          )}
          {!error && !command.isPending && !command.failureMessage && (
            <Banner
              icon="time"
              title={`Finishes ${formatDayAndTime(finishAt, now)}`}
              message={`Starts ${formatDayAndTime(startAt, now)}`}
            />
          )}
          <Button
            label={`${confirmPrefix} ${formatTime(finishAt)}`}
            loading={command.isPending}
            disabled={error !== null || isUnchanged}
            onPress={() => onConfirm(finishAt)}
          />
        </>
      }
    >
      <AppText variant="secondary">
        Any time from {formatDayAndTime(window.earliestFinishAt, now)} to{' '}
        {formatDayAndTime(window.latestFinishAt, now)}
      </AppText>
      <FinishTimeFields
        finishAt={finishAt}
        window={window}
        now={now}
        disabled={command.isPending}
        onChange={changeFinishAt}
      />
      <QuickChoices
        choices={quickChoices}
        finishAt={finishAt}
        onChange={changeFinishAt}
      />
      <TimeZoneNote applianceTimeZone={appliance.timeZone} />
    </Sheet>
  );
}
