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
  const hasNoAppliance = useAppliances().data?.length === 0;

  return (
    <HeaderGradient style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="title" color="onHeader" role="heading">
            Not sure which course?
          </AppText>
          <AppText variant="secondary" color="onHeaderSecondary">
            {hasNoAppliance
              ? 'Add your washer to find its best course for any load.'
              : 'Say what’s in the load, and we’ll find the best fit.'}
          </AppText>
        </View>
        {!isCompact && <Illustration name="assistant" width={124} />}
      </View>
      {appliance && (
        <Button
          variant="accent"
          icon="search"
          label="Course search"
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
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
});
