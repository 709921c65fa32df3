import type { Course, RunOptions } from '../../api/generated';
import { Banner } from '../../components/ui';
import {
  findCareViolations,
  type CareLimits,
  type CareViolation,
} from '../../utils/care/careLimits';
import { findCareSymbols } from '../../utils/care/careSymbols';
import { getLabelLimits } from '../../utils/care/labelMatching';
import { formatBothUnits } from '../../utils/temperature';

interface Props {
  course: Course;
  options: RunOptions;
  careSymbolIds: string[];
}

function describeViolation(
  violation: CareViolation,
  { maxTemperatureC = Infinity }: CareLimits,
): string {
  const descriptions: Record<CareViolation, string> = {
    washing: 'Your label says not to wash it at home.',
    agitation: 'Your label asks for a gentler course.',
    temperature: `Your label allows up to ${formatBothUnits(maxTemperatureC)}.`,
    bleach: 'Your label says not to bleach.',
    spin: 'Your label says to dry it dripping wet, with no spin.',
    tumbleDrying: 'Your label doesn’t allow tumble drying.',
    tumbleHeat: 'This course dries hotter than your label allows.',
  };
  return descriptions[violation];
}

function listWarnings({ course, options, careSymbolIds }: Props): string[] {
  const limits = getLabelLimits(findCareSymbols(careSymbolIds));
  const warnings = findCareViolations(course, options, limits).map(violation =>
    describeViolation(violation, limits),
  );
  if (options.dryMinutes && limits.maxTumbleHeat === undefined) {
    warnings.push('Check that your label allows tumble drying.');
  }
  return warnings;
}

/** For the footer: the option that causes a warning can be anywhere in the scrolled form. */
export function LabelWarning(props: Props) {
  const warnings = listWarnings(props);
  return (
    warnings.length > 0 && (
      <Banner tone="warning" message={warnings.join(' ')} />
    )
  );
}

export function LabelConfirmation(props: Props) {
  return (
    listWarnings(props).length === 0 && (
      <Banner
        tone="success"
        icon="pricetag"
        message="These settings stay within your label"
      />
    )
  );
}
