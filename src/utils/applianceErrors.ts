type ApplianceErrorDescription = {
  title: string;
  explanation: string;
  steps: string[];
};

const APPLIANCE_ERRORS: Record<string, ApplianceErrorDescription> = {
  E01: {
    title: 'Water isn’t draining',
    explanation:
      'The washer couldn’t pump the water out. Don’t force the door.',
    steps: [
      'Straighten any kinks in the drain hose.',
      'Let the water cool. Put a towel and a shallow pan under the drain filter, then clean the filter.',
      'Run the course again to drain and spin.',
    ],
  },
  E02: {
    title: 'No water coming in',
    explanation: 'The washer couldn’t fill.',
    steps: [
      'Open the faucet all the way.',
      'Straighten any kinks in the supply hose.',
      'If it happens again, close the faucet and rinse the mesh at the end of the hose.',
    ],
  },
  E03: {
    title: 'Load is unbalanced',
    explanation:
      'The laundry bunched up on one side, so the washer couldn’t spin.',
    steps: [
      'Open the door and spread the laundry out.',
      'Add a towel or two to a single heavy item.',
      'Close the door and start again.',
    ],
  },
  E04: {
    title: 'Door won’t lock',
    explanation: 'The washer can’t run until the door is locked.',
    steps: [
      'Check that no laundry is caught in the door.',
      'Close it firmly until it clicks.',
    ],
  },
  E05: {
    title: 'Too much foam',
    explanation: 'The washer stopped to let the suds settle.',
    steps: [
      'Wait 30 minutes, then run a short course without detergent.',
      'Use less detergent next time.',
    ],
  },
  E06: {
    title: 'Drain filter is blocked',
    explanation: 'Lint or a small object is slowing the water down.',
    steps: [
      'Let the water cool, and put a towel and a shallow pan under the filter.',
      'Unscrew the filter slowly and rinse it.',
      'Screw it back in tightly.',
    ],
  },
  E07: {
    title: 'Lint filter is full',
    explanation: 'Air can’t get through, so drying stopped.',
    steps: [
      'Pull out the lint filter and clear it.',
      'Push it all the way back in.',
    ],
  },
  E08: {
    title: 'Water leak or overflow',
    explanation: 'The washer found water where it shouldn’t be.',
    steps: [
      'Close the faucet now.',
      'Stay clear of any water near the outlet, and switch off the washer’s circuit breaker.',
      'Call for service before you use the washer again.',
    ],
  },
  E09: {
    title: 'Heater isn’t working',
    explanation: 'The washer couldn’t reach the right temperature.',
    steps: [
      'Unplug the washer for 10 minutes, then plug it back in.',
      'If it happens again, call for service.',
    ],
  },
  E10: {
    title: 'Drum can’t turn',
    explanation: 'The motor stopped to protect itself.',
    steps: [
      'Take out some laundry if the drum is very full.',
      'Let the washer rest for 30 minutes.',
      'If it happens again, call for service.',
    ],
  },
  E11: {
    title: 'Water is frozen',
    explanation: 'Ice is blocking a hose or the pump.',
    steps: [
      'Warm the room and wrap the hoses in warm towels. Never use boiling water.',
      'Start again once water flows.',
    ],
  },
  E12: {
    title: 'Dosing is blocked',
    explanation: 'Detergent or softener isn’t reaching the drum.',
    steps: [
      'Take out the tanks and rinse them with warm water.',
      'Refill them and push them all the way in.',
      'Until then, turn off automatic dosing and add detergent by hand.',
    ],
  },
};

const UNKNOWN_ERROR: ApplianceErrorDescription = {
  title: 'Washer needs attention',
  explanation: 'The washer stopped and is showing an error.',
  steps: [
    'Read the message on the washer’s panel and look it up in the manual.',
    'Turn the washer off and on again.',
    'If it happens again, call for service.',
  ],
};

/** Newer firmware can report an `errorCode` that this version lacks; it gets general advice. */
export function describeApplianceError(
  errorCode: string | null,
): ApplianceErrorDescription {
  return APPLIANCE_ERRORS[errorCode ?? ''] ?? UNKNOWN_ERROR;
}
