import type {
  Appliance,
  ApplianceStatus,
  Course,
  RunOptions,
} from '../../api/generated';
import { findCourse, getCourseName } from '../../utils/courseLabels';
import { hasFeature } from '../../utils/hasFeature';
import {
  formatPhaseMinutes,
  formatWashTemperature,
  formatWaterLevel,
} from '../../utils/runOptionLabels';

export type StatusTile = {
  label: string;
  value: string;
  needsAttention?: boolean;
};

const MAX_TILE_COUNT = 3;

function listOptionTiles(options: RunOptions): StatusTile[] {
  const { waterLevel, temperatureC, rinseCount, spinMinutes, dryMinutes } =
    options;
  const tiles: StatusTile[] = [];
  if (temperatureC !== undefined) {
    const label = waterLevel
      ? `${formatWaterLevel(waterLevel)} water`
      : 'Water';
    tiles.push({ label, value: formatWashTemperature(temperatureC) });
  } else if (waterLevel) {
    tiles.push({ label: 'Water', value: formatWaterLevel(waterLevel) });
  }
  if (rinseCount !== undefined)
    tiles.push({
      label: rinseCount === 1 ? 'Rinse' : 'Rinses',
      value: String(rinseCount),
    });
  if (dryMinutes)
    tiles.push({ label: 'Drying', value: formatPhaseMinutes(dryMinutes) });
  if (spinMinutes !== undefined)
    tiles.push({ label: 'Spin', value: formatPhaseMinutes(spinMinutes) });
  return tiles;
}

function formatFlag(
  flag: boolean | null,
  trueLabel: string,
  falseLabel: string,
): string {
  if (flag === null) return 'Unknown';
  return flag ? trueLabel : falseLabel;
}

export function listStatusTiles(
  appliance: Appliance,
  status: ApplianceStatus,
  courses: Course[] | undefined,
  isStale: boolean,
): StatusTile[] {
  const {
    state,
    courseId,
    options,
    doorClosed,
    remoteEnabled,
    downloadedCourseId,
  } = status;
  const optionTiles = listOptionTiles(options ?? {});
  // A paused run keeps its tiles unless the door or the remote switch blocks Resume.
  const showsOptions =
    state === 'running' || (state === 'paused' && doorClosed && remoteEnabled);
  const courseTiles =
    courses && courseId
      ? [
          {
            label: 'Course',
            value: getCourseName(findCourse(courses, courseId)),
          },
        ]
      : [];
  if (showsOptions && optionTiles.length > 0) {
    // The stamp of a stale status replaces the course's name in the status line.
    const runTiles = isStale ? [...courseTiles, ...optionTiles] : optionTiles;
    return runTiles.slice(0, MAX_TILE_COUNT);
  }

  const blocksStart = state === 'idle' || state === 'paused';
  const accessTiles = [
    {
      label: 'Door',
      value: formatFlag(doorClosed, 'Closed', 'Open'),
      needsAttention: blocksStart && !doorClosed,
    },
    {
      label: 'Remote',
      value: formatFlag(remoteEnabled, 'On', 'Off'),
      needsAttention: blocksStart && !remoteEnabled,
    },
  ];
  if (!courses) return accessTiles;
  if (courseId && state !== 'idle' && state !== 'off')
    return [...courseTiles, ...accessTiles];
  if (!hasFeature(appliance, 'download')) return accessTiles;
  const downloadName = downloadedCourseId
    ? getCourseName(findCourse(courses, downloadedCourseId))
    : 'None';
  return [...accessTiles, { label: 'Downloaded', value: downloadName }];
}
