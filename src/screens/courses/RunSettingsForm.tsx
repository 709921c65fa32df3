import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type {
  Appliance,
  CommandRequest,
  Course,
  RunOptions,
} from '../../api/generated';
import { CommandFeedback } from '../../components/CommandFeedback';
import {
  Banner,
  Button,
  DoubleTapGuard,
  Note,
  OfflineBanner,
  Screen,
  useIsCompactLayout,
  useToast,
} from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useApplianceLabel } from '../../queries/applianceLabel';
import { useSelectedAppliance } from '../../queries/appliances';
import { useCommand } from '../../queries/commands';
import { useApplianceStatus } from '../../queries/status';
import { spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';
import { formatDayAndTime } from '../../utils/formatTime';
import { hasFeature } from '../../utils/hasFeature';
import {
  createRunOptionsSchema,
  resolveRunOptions,
} from '../../utils/runOptions';
import { FinishTimeSheet } from '../reservation/FinishTimeSheet';
import { LabelConfirmation, LabelWarning } from './LabelWarning';
import { RunOptionFields } from './RunOptionFields';
import { RunSummary } from './RunSummary';
import { StartObstacleBanner } from './StartObstacleBanner';

type ScreenProps = RootStackScreenProps<'RunSettings'>;

type Props = {
  appliance: Appliance;
  course: Course;
  params: ScreenProps['route']['params'];
};

export function RunSettingsForm({ appliance, course, params }: Props) {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const showToast = useToast();
  const applianceLabel = useApplianceLabel(appliance.id);
  const isConnected = useIsConnected();
  const { selectAppliance } = useSelectedAppliance();
  const { data: status } = useApplianceStatus(appliance.id);
  const command = useCommand(appliance.id);
  const isFocused = useIsFocused();
  const isCompact = useIsCompactLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, handleSubmit } = useForm<RunOptions>({
    values: resolveRunOptions(course, params.options),
    resolver: zodResolver(createRunOptionsSchema(course)),
  });
  const options = useWatch({ control });

  const plannedFinishAt = course.reservable ? params.finishAt : undefined;
  const prefersReserve =
    course.reservable && Boolean(params.intent ?? plannedFinishAt);
  const lacksDetergent =
    options.autoDose && status?.tankLevels.detergent === 'empty';

  function isDisabled(type: 'start' | 'reserve') {
    const blockReason = status?.commandAvailability[type].reason;
    // With the door open the buttons stay enabled, so that a tap shows the door message.
    const isBlocked = Boolean(blockReason) && blockReason !== 'remoteNotReady';
    return isBlocked || !isConnected || command.isPending;
  }

  async function sendRun(request: CommandRequest, confirmation: string) {
    if (!(await command.send(request))) return;
    setIsSheetOpen(false);
    showToast(confirmation);
    selectAppliance(appliance.id);
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  const startRun = handleSubmit(validOptions =>
    sendRun(
      {
        type: 'start',
        payload: { courseId: course.id, options: validOptions },
      },
      `${course.name} started`,
    ),
  );

  function reserveRun(finishAt: Date) {
    void sendRun(
      {
        type: 'reserve',
        payload: {
          courseId: course.id,
          options,
          finishAt: finishAt.toISOString(),
        },
      },
      `Reserved for ${formatDayAndTime(finishAt)}`,
    );
  }

  function showSheet(isOpen: boolean) {
    command.reset();
    setIsSheetOpen(isOpen);
  }

  return (
    <Screen
      title={course.name}
      subtitle={applianceLabel}
      footer={
        <>
          {params.careSymbolIds && (
            <LabelWarning
              course={course}
              options={options}
              careSymbolIds={params.careSymbolIds}
            />
          )}
          {lacksDetergent && !command.isPending && (
            <Banner
              tone="warning"
              message="The detergent tank is empty. Refill it or add some by hand."
            />
          )}
          {!isSheetOpen && <CommandFeedback command={command} />}
          <DoubleTapGuard>
            {/* Without their icons both fit one row of a narrow phone, until large text wraps them. */}
            <View style={styles.buttons}>
              {course.reservable && (
                <Button
                  label="Reserve finish"
                  icon={isCompact ? undefined : 'time-outline'}
                  style={styles.button}
                  variant={prefersReserve ? 'primary' : 'secondary'}
                  disabled={isDisabled('reserve')}
                  onPress={() => void handleSubmit(() => showSheet(true))()}
                />
              )}
              {hasFeature(appliance, 'remoteStart') && (
                <Button
                  label="Start now"
                  icon={isCompact ? undefined : 'play'}
                  style={styles.button}
                  variant={prefersReserve ? 'secondary' : 'primary'}
                  loading={command.pendingType === 'start'}
                  disabled={isDisabled('start')}
                  onPress={() => void startRun()}
                />
              )}
            </View>
          </DoubleTapGuard>
        </>
      }
    >
      <OfflineBanner message="You can start this course when you’re back online." />
      {/* The user's own start is no obstacle, also not while this screen closes after it. */}
      {isConnected && status && isFocused && !command.isPending && (
        <StartObstacleBanner status={status} />
      )}
      <RunSummary
        applianceId={appliance.id}
        course={course}
        options={options}
        plannedFinishAt={plannedFinishAt}
        canStartNow={command.isPending || !isDisabled('start')}
      />
      <RunOptionFields
        course={course}
        control={control}
        doses={status?.doses}
        disabled={command.isPending}
      />
      {params.careSymbolIds && (
        <LabelConfirmation
          course={course}
          options={options}
          careSymbolIds={params.careSymbolIds}
        />
      )}
      {isConnected && status?.commandAvailability.start.available && (
        <Banner tone="success" message="Door closed, remote operation on" />
      )}
      <Note>{course.description}</Note>
      {isSheetOpen && (
        <FinishTimeSheet
          purpose="reserve"
          appliance={appliance}
          courseId={course.id}
          options={options}
          defaultFinishAt={plannedFinishAt}
          command={command}
          onConfirm={reserveRun}
          onClose={() => showSheet(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
