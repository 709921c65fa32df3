import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../components/illustrations';
import {
  AppText,
  Button,
  HeaderGradient,
  useIsCompactLayout,
} from '../../components/ui';
import { useAppliances, useSelectedAppliance } from '../../queries/appliances';
import { radii, spacing } from '../../theme';

export function CourseSearchCard() {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const { appliance } = useSelectedAppliance();
  const { data: appliances, isError, isFetching, refetch } = useAppliances();
  const hasNoAppliance = appliances?.length === 0;

  function getMessage(): string {
    if (hasNoAppliance)
      return 'Add your washer to find its best course for any load.';
    if (!appliances && isError)
      return 'Your washers didn’t load, so we can’t search their courses yet.';
    return 'Say what’s in the load, and we’ll find the best fit.';
  }

  return (
    <HeaderGradient style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="title" color="onHeader" role="heading">
            Not sure which course?
          </AppText>
          <AppText variant="secondary" color="onHeaderSecondary">
            {getMessage()}
          </AppText>
        </View>
        {!isCompact && <Illustration name="assistant" width={124} />}
      </View>
      {appliance && (
        <Button
          variant="accent"
          icon="search"
          label="Course Search"
          onPress={() =>
            navigation.navigate('CourseSearch', { applianceId: appliance.id })
          }
        />
      )}
      {hasNoAppliance && (
        <Button
          variant="accent"
          icon="add"
          label="Add a washer"
          onPress={() => navigation.navigate('RegisterAppliance')}
        />
      )}
      {!appliances && (
        <Button
          variant="accent"
          label={isFetching ? 'Course Search' : 'Retry'}
          loading={isFetching}
          onPress={refetch}
        />
      )}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
});
