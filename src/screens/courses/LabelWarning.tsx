import type { Course, RunOptions } from '../../api/generated';
import { Banner } from '../../components/ui';
import {
  findCareViolations,
  type CareLimits,
  type CareViolation,
} from '../../utils/care/careLimits';
import { findCareSymbols } from '../../utils/care/careSymbols';
import { getLabelLimits } from '../../utils/care/labelMatching';

interface Props {
  course: Course;
  options: RunOptions;
  careSymbolIds: string[];
}

function describeViolation(
  violation: CareViolation,
  limits: CareLimits,
): string {
  const descriptions: Record<CareViolation, string> = {
    washing: 'The label says not to wash it at home.',
    agitation: 'The label asks for a gentler course.',
    temperature: `The label allows up to ${limits.maxTemperatureC}°C.`,
    bleach: 'The label says not to bleach.',
    spin: 'The label says to dry it dripping wet, with no spin.',
    tumbleDrying: 'The label doesn’t allow tumble drying.',
    tumbleHeat: 'This course dries hotter than the label allows.',
  };
  return descriptions[violation];
}

export function LabelWarning({ course, options, careSymbolIds }: Props) {
  const limits = getLabelLimits(findCareSymbols(careSymbolIds));
  const violations = findCareViolations(course, options, limits);

  if (violations.length === 0) {
    return (
      <Banner
        tone="success"
        icon="pricetag"
        message="These settings stay within your label"
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title="This goes past your label"
      message={violations
        .map(violation => describeViolation(violation, limits))
        .join(' ')}
    />
  );
}
