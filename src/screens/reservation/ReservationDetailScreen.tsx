import { useState } from 'react';
import type { CommandRequest } from '../../api/generated';
import { CommandFeedback } from '../../components/CommandFeedback';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import {
  Banner,
  Button,
  ConfirmSheet,
  Note,
  OfflineBanner,
  QueryView,
  Screen,
  useToast,
} from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useApplianceLabel } from '../../queries/applianceLabel';
import { useAppliance } from '../../queries/appliances';
import { useCommand } from '../../queries/commands';
import { useCourses } from '../../queries/courses';
import { useApplianceStatus } from '../../queries/status';
import type { RootStackScreenProps } from '../../types/navigation';
import { findCourse } from '../../utils/courseLabels';
import { formatDayAndTime, formatTimestamp } from '../../utils/formatTime';
import { useNow } from '../../utils/useNow';
import { FinishTimeSheet } from './FinishTimeSheet';
import { NoReservation } from './NoReservation';
import { ReservationSummary } from './ReservationSummary';
import {
  describeUnobservedStart,
  hasReservedStartPassed,
} from './reservedStart';

type SheetName = 'change' | 'cancel';

export function ReservationDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'ReservationDetail'>) {
  const appliance = useAppliance(route.params.applianceId);
  const applianceLabel = useApplianceLabel(appliance.id);
  const statusQuery = useApplianceStatus(appliance.id);
  const { data: courses } = useCourses(appliance.modelCode);
  const isConnected = useIsConnected();
  const command = useCommand(appliance.id);
  const showToast = useToast();
  const now = useNow();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const status = statusQuery.data;

  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });

  function showSheet(name: SheetName | null) {
    command.reset();
    setSheetName(name);
  }

  async function sendChange(request: CommandRequest, confirmation: string) {
    if (!(await command.send(request))) return;
    setSheetName(null);
    showToast(confirmation);
    if (request.type === 'cancelReserve') navigation.goBack();
  }

  if (status?.state !== 'reserved') {
    // A sheet for the ended reservation must not reopen for the next one.
    if (sheetName) setSheetName(null);
    return (
      <Screen title="Reservation" subtitle={applianceLabel}>
        <QueryView query={statusQuery}>
          {({ state }) => <NoReservation state={state} onGoHome={goHome} />}
        </QueryView>
      </Screen>
    );
  }

  const course = findCourse(courses, status.courseId);
  const isDisabled = !isConnected || !status.online || command.isPending;
  const outlook = describeUnobservedStart(status, now);
  const isOverdue = hasReservedStartPassed(status, now);

  return (
    <Screen
      title="Reservation"
      subtitle={applianceLabel}
      footer={
        <>
          {!sheetName && <CommandFeedback command={command} />}
          {course?.reservable && (
            <Button
              label="Change time"
              disabled={isDisabled}
              onPress={() => showSheet('change')}
            />
          )}
          <Button
            label="Cancel reservation"
            variant="dangerText"
            disabled={isDisabled}
            onPress={() => showSheet('cancel')}
          />
        </>
      }
    >
      <OfflineBanner
        message={`Reserved as of ${formatTimestamp(statusQuery.dataUpdatedAt, now)}. ${outlook}`}
      />
      {isConnected && !status.online && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Your washer is offline"
          message={
            isOverdue
              ? outlook
              : `${outlook} To cancel it now, open the washer’s door.`
          }
        />
      )}
      <ReservationSummary status={status} course={course} now={now} />
      {!isOverdue && (
        <Note>Keep the door closed. Opening it cancels the reservation.</Note>
      )}
      <TimeZoneNote applianceTimeZone={appliance.timeZone} />
      {sheetName === 'change' && course && (
        <FinishTimeSheet
          purpose="change"
          appliance={appliance}
          courseId={course.id}
          options={status.options ?? {}}
          defaultFinishAt={status.reservedFinishAt ?? undefined}
          command={command}
          onConfirm={finishAt =>
            void sendChange(
              {
                type: 'changeReserve',
                payload: { finishAt: finishAt.toISOString() },
              },
              `Changed to ${formatDayAndTime(finishAt)}`,
            )
          }
          onClose={() => showSheet(null)}
        />
      )}
      <ConfirmSheet
        visible={sheetName === 'cancel'}
        title="Cancel this reservation?"
        message="Once it’s canceled, the wash won’t start and the laundry stays in the washer."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep reservation"
        destructive
        loading={command.isPending}
        onConfirm={() =>
          void sendChange({ type: 'cancelReserve' }, 'Reservation canceled')
        }
        onCancel={() => showSheet(null)}
      >
        <CommandFeedback command={command} />
      </ConfirmSheet>
    </Screen>
  );
}
