import type { Course, Goal, ItemTag, SoilLevel } from '../../api/generated';
import type {
  Criterion,
  SearchCriteria,
  SearchResult,
} from '../../utils/care/courseSearch';
import { capitalize } from '../../utils/formatTime';

export const ITEM_LABELS: Record<ItemTag, string> = {
  everyday: 'Everyday clothes',
  towels: 'Towels',
  bedding: 'Bedding',
  shirts: 'Shirts',
  wool: 'Wool',
  sportswear: 'Sportswear',
  delicates: 'Delicates',
  denim: 'Denim',
  darks: 'Darks',
  babyClothes: 'Baby clothes',
  workwear: 'Workwear',
  outerwear: 'Jackets',
  curtains: 'Curtains',
};

export const GOAL_LABELS: Record<Goal, string> = {
  quick: 'Quick',
  gentle: 'Gentle',
  dry: 'Dry it too',
  indoorDrying: 'Hang indoors',
  hygiene: 'Extra clean',
  odorRemoval: 'No odor',
  lowWrinkle: 'Fewer wrinkles',
  energySaving: 'Save energy',
  quiet: 'Quiet',
};

interface Phrases {
  met: string;
  unmet: string;
}

const SOIL_LEVEL_PHRASES: Record<SoilLevel, Phrases> = {
  light: { met: 'enough for light wear', unmet: 'more than light wear needs' },
  normal: {
    met: 'handles everyday dirt',
    unmet: 'not meant for everyday dirt',
  },
  heavy: { met: 'gets heavy dirt out', unmet: 'stains need treating first' },
};

const GOAL_PHRASES: Record<Goal, Phrases> = {
  quick: { met: 'done fast', unmet: 'not a quick wash' },
  gentle: { met: 'easy on fabric', unmet: 'not extra gentle' },
  dry: { met: 'comes out dry', unmet: 'you’ll need to air dry it' },
  indoorDrying: {
    met: 'dries sooner indoors',
    unmet: 'it takes longer to dry indoors',
  },
  hygiene: { met: 'cleans deeply', unmet: 'not a deep clean' },
  odorRemoval: { met: 'removes odor', unmet: 'strong odor may remain' },
  lowWrinkle: { met: 'leaves fewer wrinkles', unmet: 'it may leave wrinkles' },
  energySaving: { met: 'uses less energy', unmet: 'not an energy saver' },
  quiet: { met: 'runs quietly', unmet: 'not extra quiet' },
};

function getItemPhrases(item: ItemTag, course: Course): Phrases {
  const itemName = ITEM_LABELS[item].toLowerCase();
  const verb = course.itemTags[0] === item ? 'made for' : 'suits';
  return { met: `${verb} ${itemName}`, unmet: `not made for ${itemName}` };
}

/** "Suits wool, but you’ll need to air dry it". Without criteria, the course's summary. */
export function explainResult(
  result: SearchResult,
  { item, soilLevel, goal }: SearchCriteria,
): string {
  const phrases: Record<Criterion, Phrases | undefined> = {
    item: item && getItemPhrases(item, result.course),
    soilLevel: soilLevel && SOIL_LEVEL_PHRASES[soilLevel],
    goal: goal && GOAL_PHRASES[goal],
  };
  const metText = result.metCriteria
    .map(criterion => phrases[criterion]?.met)
    .join(', ');
  const unmetText = result.unmetCriteria
    .map(criterion => phrases[criterion]?.unmet)
    .join(', and ');
  if (!unmetText) return capitalize(metText || result.course.summary);
  return capitalize(`${metText || 'safe to use'}, but ${unmetText}`);
}

export function formatCourseCount(count: number): string {
  return count === 1 ? '1 course' : `${count} courses`;
}
