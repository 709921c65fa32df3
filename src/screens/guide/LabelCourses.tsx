import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Appliance } from '../../api/generated';
import {
  AppText,
  Banner,
  Button,
  Sheet,
  useAnnouncement,
  useIsCompactLayout,
} from '../../components/ui';
import { useCourses } from '../../queries/courses';
import { spacing } from '../../theme';
import type { CourseRecommendation } from '../../utils/care/careLimits';
import type { CareSymbol } from '../../utils/care/careSymbolTypes';
import { matchLabel } from '../../utils/care/labelMatching';
import { summarizeRunOptions } from '../../utils/runOptionLabels';
import { LabelQueryFallback } from './LabelQueryFallback';
import { RecommendationRow } from './RecommendationRow';
import { formatCourseCount } from './searchLabels';

interface Props {
  appliance: Appliance;
  label: CareSymbol[];
}

function summarizeCareOptions({ options }: CourseRecommendation): string {
  const { temperatureC, spinMinutes, dryMinutes } = options;
  return summarizeRunOptions({
    temperatureC,
    spinMinutes,
    dryMinutes,
  });
}

export function LabelCourses({ appliance, label }: Props) {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const [isListOpen, setIsListOpen] = useState(false);
  const coursesQuery = useCourses(appliance.modelCode);
  const matches = matchLabel(coursesQuery.data ?? [], label);
  const [bestMatch] = matches;
  useAnnouncement(bestMatch ? `Best match: ${bestMatch.course.name}` : null, {
    onMount: true,
  });

  function openRunSettings({ course, options }: CourseRecommendation) {
    setIsListOpen(false);
    navigation.navigate('RunSettings', {
      applianceId: appliance.id,
      courseId: course.id,
      options,
      careSymbolIds: label.map(symbol => symbol.id),
    });
  }

  function renderMatch(match: CourseRecommendation) {
    return (
      <RecommendationRow
        key={match.course.id}
        applianceId={appliance.id}
        recommendation={match}
        subtitle={summarizeCareOptions(match)}
        onPress={() => openRunSettings(match)}
      />
    );
  }

  if (!coursesQuery.data) return <LabelQueryFallback query={coursesQuery} />;
  if (!bestMatch) {
    return (
      <Banner
        tone="warning"
        title="No course is gentle enough"
        message="Every course on this washer goes past the label. Wash it by hand."
      />
    );
  }
  return (
    <>
      {isCompact ? (
        <Button
          label={`Show ${formatCourseCount(matches.length)}`}
          onPress={() => setIsListOpen(true)}
        />
      ) : (
        <>
          <View style={styles.heading}>
            <AppText variant="secondary" style={styles.title}>
              Safe for this label · {appliance.nickname}
            </AppText>
            {matches.length > 1 && (
              <Button
                compact
                variant="text"
                label={`See all ${matches.length}`}
                onPress={() => setIsListOpen(true)}
                style={styles.action}
              />
            )}
          </View>
          {renderMatch(bestMatch)}
        </>
      )}
      <Sheet
        visible={isListOpen}
        title="Safe for this label"
        onClose={() => setIsListOpen(false)}
      >
        {matches.map(renderMatch)}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  action: { paddingHorizontal: 0, marginVertical: -spacing.sm },
});
