import { useEffect, useState } from 'react';
import type { Appliance, ApplianceStatus, Course } from '../../api/generated';
import { type IconName, useToast } from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useCommand } from '../../queries/commands';
import { useCourses } from '../../queries/courses';
import { useDownloadEntitlement } from '../../queries/entitlements';
import { findCourse, getCourseName } from '../../utils/courseLabels';

export type CourseDownload = ReturnType<typeof useCourseDownload>;

interface DownloadObstacle {
  title: string;
  message: string;
  icon?: IconName;
}

function describeUnavailableState({ state }: ApplianceStatus): string {
  switch (state) {
    case 'running':
    case 'paused':
      return 'Wait until this wash has finished.';
    case 'reserved':
      return 'Wait until the reserved wash has finished, or cancel it first.';
    case 'off':
      return 'Turn it on first.';
    default:
      return 'Check its status on Home.';
  }
}

/** The download slot of `appliance`, and the command that replaces its course. */
export function useCourseDownload(
  appliance: Appliance,
  status: ApplianceStatus | undefined,
) {
  const isConnected = useIsConnected();
  const command = useCommand(appliance.id);
  const { data: courses } = useCourses(appliance.modelCode);
  const entitlementQuery = useDownloadEntitlement();
  const showToast = useToast();
  const [requestedCourse, setRequestedCourse] = useState<Course | null>(null);

  const slotCourseId = status?.downloadedCourseId ?? null;
  const transfer = status?.download ?? null;
  const isTransferring = transfer?.state === 'transferring';
  const isLocked = !entitlementQuery.isPending && !entitlementQuery.data;

  function findObstacle(): DownloadObstacle | null {
    if (!isConnected)
      return {
        icon: 'cloud-offline',
        title: 'No connection',
        message: 'Downloading a course needs a connection.',
      };
    switch (status?.commandAvailability.download.reason) {
      case 'applianceOffline':
        return {
          icon: 'cloud-offline',
          title: 'Your washer is offline',
          message: 'To download a course, check its power and your Wi-Fi.',
        };
      case 'invalidState':
        return {
          title: 'Can’t download right now',
          message: describeUnavailableState(status),
        };
      default:
        return null;
    }
  }
  const obstacle = findObstacle();

  useEffect(() => {
    if (requestedCourse && requestedCourse.id === slotCourseId) {
      showToast(`${requestedCourse.name} is on your washer`);
    }
  }, [requestedCourse, slotCourseId, showToast]);

  async function startDownload(course: Course): Promise<boolean> {
    setRequestedCourse(course);
    return command.send({ type: 'download', payload: { courseId: course.id } });
  }

  return {
    command,
    startDownload,
    slotCourse: findCourse(courses, slotCourseId),
    /** Null when the slot is empty. */
    slotCourseName:
      slotCourseId && getCourseName(findCourse(courses, slotCourseId)),
    transfer,
    transferCourse: findCourse(courses, transfer?.courseId ?? null),
    isTransferring,
    isLocked,
    obstacle,
    canDownload:
      isConnected &&
      entitlementQuery.data === true &&
      status?.commandAvailability.download.available === true,
  };
}
