import Constants from 'expo-constants';
import { Linking, StyleSheet, View } from 'react-native';

import { Illustration } from '../../components/illustrations';
import {
  AppText,
  type IconName,
  ListGroup,
  ListRow,
  Screen,
  SectionTitle,
  useToast,
} from '../../components/ui';
import { spacing } from '../../theme';

interface Credit {
  icon: IconName;
  title: string;
  subtitle: string;
  url: string;
}

const CREDITS: Credit[] = [
  {
    icon: 'partly-sunny-outline',
    title: 'Open-Meteo.com',
    subtitle: 'Weather data · CC BY 4.0',
    url: 'https://open-meteo.com/',
  },
  {
    icon: 'earth-outline',
    title: 'GeoNames',
    subtitle: 'Place data · CC BY 3.0 and 4.0',
    url: 'https://www.geonames.org/',
  },
  {
    icon: 'map-outline',
    title: 'U.S. Census Bureau',
    subtitle: 'US ZIP codes · Public domain',
    url: 'https://www.census.gov/',
  },
  {
    icon: 'text-outline',
    title: 'Inter',
    subtitle: 'Typeface · SIL Open Font License 1.1',
    url: 'https://rsms.me/inter/',
  },
  {
    icon: 'shapes-outline',
    title: 'Ionicons',
    subtitle: 'Icons · MIT License',
    url: 'https://ionic.io/ionicons',
  },
  {
    icon: 'document-text-outline',
    title: 'CC BY 4.0',
    subtitle: 'Read the data license',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
];

export function AboutScreen() {
  const showToast = useToast();

  function openLink(url: string) {
    Linking.openURL(url).catch(() =>
      showToast('That page couldn’t be opened', 'danger'),
    );
  }

  return (
    <Screen title="About">
      <View style={styles.identity}>
        <Illustration name="drumWasher" width={168} />
        <AppText variant="title" color="primary" style={styles.name}>
          Spinwell
        </AppText>
        <AppText variant="secondary">
          Version {Constants.expoConfig?.version}
        </AppText>
      </View>
      <SectionTitle title="Data and credits" />
      <ListGroup>
        {CREDITS.map(({ url, ...rowProps }) => (
          <ListRow
            key={url}
            role="link"
            {...rowProps}
            onPress={() => openLink(url)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { marginTop: spacing.sm },
});
