import type { CarePart } from '../../api/generated';
import type { IconName } from '../../components/ui/Icon';

interface CarePartDescription {
  name: string;
  icon: IconName;
  purpose: string;
  suggestedIntervals: number[];
  steps: string[];
}

export const CARE_PARTS: Record<CarePart, CarePartDescription> = {
  drainFilter: {
    name: 'Drain filter',
    icon: 'funnel-outline',
    purpose: 'A clear filter keeps the washer draining quickly.',
    suggestedIntervals: [7, 14, 30],
    steps: [
      'Turn the washer off and let any hot water cool.',
      'Put a towel and a shallow tray under the filter cover.',
      'Open the filter slowly and let the water run out.',
      'Remove lint and small objects, then rinse the filter.',
      'Close it tightly so that it can’t leak.',
    ],
  },
  tub: {
    name: 'Tub',
    icon: 'sparkles-outline',
    purpose: 'A clean tub keeps mold and odors off your laundry.',
    suggestedIntervals: [14, 30, 60],
    steps: [
      'Take all laundry out of the tub.',
      'Add washer cleaner as its label says. Never mix cleaners.',
      'Run the Tub clean course. When it finishes, the tub is marked cleaned for you.',
      'Wipe the rim and leave the door open to dry.',
    ],
  },
};
