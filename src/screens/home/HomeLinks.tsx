import { useNavigation } from '@react-navigation/native';
import type { Appliance, Feature } from '../../api/generated';
import { type IconName, ListGroup, ListRow } from '../../components/ui';
import { hasFeature } from '../../utils/hasFeature';

type Link = {
  route:
    'CoursePicker' | 'AutoDosing' | 'DownloadCourse' | 'NotificationSettings';
  icon: IconName;
  title: string;
  subtitle: string;
  feature?: Feature;
};

const LINKS: Link[] = [
  {
    route: 'CoursePicker',
    icon: 'shirt-outline',
    title: 'Choose course',
    subtitle: 'Everything your washer can run',
  },
  {
    route: 'DownloadCourse',
    icon: 'download-outline',
    title: 'Download Course',
    subtitle: 'Add one for special fabrics',
    feature: 'download',
  },
  {
    route: 'AutoDosing',
    icon: 'beaker-outline',
    title: 'Auto-Dosing',
    subtitle: 'The right amount for your brand',
    feature: 'autoDose',
  },
  {
    route: 'NotificationSettings',
    icon: 'notifications-outline',
    title: 'Notices',
    subtitle: 'Pick what you hear about',
  },
];

export function HomeLinks({ appliance }: { appliance: Appliance }) {
  const navigation = useNavigation();
  return (
    <ListGroup>
      {LINKS.filter(
        ({ feature }) => !feature || hasFeature(appliance, feature),
      ).map(({ route, icon, title, subtitle }) => (
        <ListRow
          key={route}
          icon={icon}
          title={title}
          subtitle={subtitle}
          aria-label={title}
          onPress={() =>
            navigation.navigate(route, { applianceId: appliance.id })
          }
        />
      ))}
    </ListGroup>
  );
}
