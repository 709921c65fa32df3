import { useState } from 'react';
import type { Course } from '../../api/generated';
import {
  Banner,
  ControlRow,
  EmptyState,
  ListGroup,
  QueryView,
  Screen,
  SectionTitle,
  SegmentedControl,
  useAnnouncement,
} from '../../components/ui';
import { useApplianceLabel } from '../../queries/applianceLabel';
import { useAppliance } from '../../queries/appliances';
import { useCourses } from '../../queries/courses';
import type { RootStackScreenProps } from '../../types/navigation';
import {
  searchCourses,
  type SearchCriteria,
  type SearchResult,
} from '../../utils/care/courseSearch';
import { filterByIntent } from '../courses/filterByIntent';
import { CriterionRow } from './CriterionRow';
import { RecommendationRow } from './RecommendationRow';
import {
  explainResult,
  formatCourseCount,
  GOAL_LABELS,
  ITEM_LABELS,
} from './searchLabels';

const SOIL_LEVEL_OPTIONS = [
  { value: 'any', label: 'Any' },
  { value: 'light', label: 'Light' },
  { value: 'normal', label: 'Normal' },
  { value: 'heavy', label: 'Heavy' },
] as const;

const NO_SAFE_COURSE = {
  title: 'No safe course',
  message:
    'Every course on this washer could harm it. Check its label, and wash it by hand.',
};

const NO_RESERVABLE_COURSE = {
  title: 'No safe course to reserve',
  message: 'Use Course Search on Home to look for one that you can start now.',
};

export function CourseSearchScreen({
  navigation,
  route,
}: RootStackScreenProps<'CourseSearch'>) {
  const { applianceId, intent } = route.params;
  const applianceLabel = useApplianceLabel(applianceId);
  const coursesQuery = useCourses(useAppliance(applianceId).modelCode);
  const [criteria, setCriteria] = useState<SearchCriteria>({});

  return (
    <Screen title="Course Search" subtitle={applianceLabel}>
      <ListGroup>
        <CriterionRow
          title="Item"
          icon="shirt-outline"
          question="What are you washing?"
          labels={ITEM_LABELS}
          value={criteria.item}
          onChange={item => setCriteria({ ...criteria, item })}
        />
        <CriterionRow
          title="Goal"
          icon="flag-outline"
          question="What matters most?"
          labels={GOAL_LABELS}
          value={criteria.goal}
          onChange={goal => setCriteria({ ...criteria, goal })}
        />
        <ControlRow label="Soil level">
          <SegmentedControl
            label="Soil level"
            options={SOIL_LEVEL_OPTIONS}
            value={criteria.soilLevel ?? 'any'}
            onChange={level =>
              setCriteria({
                ...criteria,
                soilLevel: level === 'any' ? undefined : level,
              })
            }
          />
        </ControlRow>
      </ListGroup>
      <QueryView query={coursesQuery} compact>
        {courses => (
          <SearchResults
            applianceId={applianceId}
            courses={filterByIntent(courses, intent)}
            isReserving={intent === 'reserve'}
            criteria={criteria}
            onSelect={({ course, options }) =>
              navigation.navigate('RunSettings', {
                applianceId,
                courseId: course.id,
                options,
                intent,
              })
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

interface SearchResultsProps {
  applianceId: string;
  courses: Course[];
  isReserving: boolean;
  criteria: SearchCriteria;
  onSelect: (result: SearchResult) => void;
}

function SearchResults({
  applianceId,
  courses,
  isReserving,
  criteria,
  onSelect,
}: SearchResultsProps) {
  const { isExact, results } = searchCourses(courses, criteria);
  const countText = formatCourseCount(results.length);
  useAnnouncement(isExact ? countText : null);

  if (results.length === 0) {
    return (
      <EmptyState
        compact
        illustration="noResults"
        {...(isReserving ? NO_RESERVABLE_COURSE : NO_SAFE_COURSE)}
      />
    );
  }
  return (
    <>
      {isExact ? (
        <SectionTitle title={countText} />
      ) : (
        <Banner
          tone="warning"
          icon="information-circle"
          title="No exact match"
          message="These are the nearest safe courses for your washer."
        />
      )}
      {results.map(result => (
        <RecommendationRow
          key={result.course.id}
          applianceId={applianceId}
          recommendation={result}
          subtitle={explainResult(result, criteria)}
          onPress={() => onSelect(result)}
        />
      ))}
    </>
  );
}
