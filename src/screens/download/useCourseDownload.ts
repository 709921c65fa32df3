import { useEffect, useState } from 'react';
import type { Appliance, ApplianceStatus, Course } from '../../api/generated';
import { useToast } from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useCommand } from '../../queries/commands';
import { useCourses } from '../../queries/courses';
import { useDownloadEntitlement } from '../../queries/entitlements';
import { findCourse, getCourseName } from '../../utils/courseLabels';

export type CourseDownload = ReturnType<typeof useCourseDownload>;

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
    isApplianceOffline: isConnected && status?.online === false,
    isLocked: !entitlementQuery.isPending && !entitlementQuery.data,
    canDownload:
      isConnected &&
      status?.online === true &&
      entitlementQuery.data === true &&
      !isTransferring,
  };
}
