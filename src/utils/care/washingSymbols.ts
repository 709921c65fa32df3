import { formatBothUnits } from '../temperature';
import type { CareSymbol } from './careSymbolTypes';

const PROCESSES = {
  normal: {
    barCount: 0,
    name: 'normal',
    advice: 'Any cooler temperature or gentler course is fine too.',
  },
  mild: {
    barCount: 1,
    name: 'mild',
    advice:
      'One bar asks for less movement and a reduced spin, as in an easy-care course. Leave the washer about half empty.',
  },
  veryMild: {
    barCount: 2,
    name: 'very mild',
    advice:
      'Two bars ask for very little movement and a short spin, as in a delicates course. Use a mesh bag, and don’t wring.',
  },
};

function createMachineWashSymbol(
  id: string,
  maxTemperatureC: number,
  maxAgitation: keyof typeof PROCESSES,
): CareSymbol {
  const { barCount, name, advice } = PROCESSES[maxAgitation];
  const isNormal = maxAgitation === 'normal';
  return {
    id,
    category: 'washing',
    shortLabel: isNormal
      ? `Up to ${maxTemperatureC}°C`
      : `${maxTemperatureC}°C ${name}`,
    meaning: `Machine wash up to ${maxTemperatureC}°C${isNormal ? '' : `, ${name}`}`,
    advice: `Keep the water at or below ${formatBothUnits(maxTemperatureC)}. ${advice}`,
    marks: { text: String(maxTemperatureC), barCount },
    limits: { maxTemperatureC, maxAgitation },
  };
}

function createHandWashSymbol(
  id: string,
  maxTemperatureC: number,
  barCount: number,
): CareSymbol {
  return {
    id,
    category: 'washing',
    shortLabel: `Hand ${maxTemperatureC}°C`,
    meaning: `Hand wash up to ${maxTemperatureC}°C`,
    advice: `Press it gently in water of up to ${formatBothUnits(maxTemperatureC)} with a mild detergent. Don’t rub or wring. In a washer, use only a course made for hand-wash items.`,
    marks: { hasHand: true, barCount },
    limits: { maxTemperatureC, maxAgitation: 'handWash' },
  };
}

export const WASHING_SYMBOLS: CareSymbol[] = [
  createMachineWashSymbol('190', 95, 'normal'),
  createMachineWashSymbol('170', 70, 'normal'),
  createMachineWashSymbol('160', 60, 'normal'),
  createMachineWashSymbol('161', 60, 'mild'),
  createMachineWashSymbol('150', 50, 'normal'),
  createMachineWashSymbol('151', 50, 'mild'),
  createMachineWashSymbol('140', 40, 'normal'),
  createMachineWashSymbol('141', 40, 'mild'),
  createMachineWashSymbol('142', 40, 'veryMild'),
  createMachineWashSymbol('130', 30, 'normal'),
  createMachineWashSymbol('131', 30, 'mild'),
  createMachineWashSymbol('132', 30, 'veryMild'),
  createHandWashSymbol('110', 40, 0),
  createHandWashSymbol('111', 30, 1),
  {
    id: '100',
    category: 'washing',
    shortLabel: 'Don’t wash',
    meaning: 'Do not wash at home',
    advice:
      'Water can shrink it, stain it or ruin its shape, even by hand. Look for a circle on the label, and take it to a professional cleaner.',
    marks: { isCrossed: true },
    limits: { allowsWashing: false },
  },
];

export const BLEACHING_SYMBOLS: CareSymbol[] = [
  {
    id: '220',
    category: 'bleaching',
    shortLabel: 'Any bleach',
    meaning: 'Any bleach allowed',
    advice:
      'Chlorine bleach and oxygen bleach are both safe. Dilute it as the bottle says.',
    marks: {},
  },
  {
    id: '210',
    category: 'bleaching',
    shortLabel: 'Oxygen only',
    meaning: 'Oxygen bleach only',
    advice: 'Use a color-safe oxygen bleach. Chlorine bleach would damage it.',
    marks: { hasDiagonals: true },
  },
  {
    id: '200',
    category: 'bleaching',
    shortLabel: 'No bleach',
    meaning: 'Do not bleach',
    advice:
      'Check your detergent too: many powders for whites contain oxygen bleach.',
    marks: { isCrossed: true },
    limits: { allowsBleach: false },
  },
];
