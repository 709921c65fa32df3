import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Appliance, Feature } from '../../api/generated';
import { type IconName, ListGroup, ListRow } from '../../components/ui';
import { statusQueryOptions } from '../../queries/status';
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
    title: 'Download a course',
    subtitle: 'Add one for special fabrics',
    feature: 'download',
  },
  {
    route: 'AutoDosing',
    icon: 'beaker-outline',
    title: 'Auto-dosing',
    subtitle: 'The right amount for your brand',
    feature: 'autoDose',
  },
  {
    route: 'NotificationSettings',
    icon: 'notifications-outline',
    title: 'Notifications',
    subtitle: 'Pick what you hear about',
  },
];

export function HomeLinks({ appliance }: { appliance: Appliance }) {
  const navigation = useNavigation();
  const { data: isIdle } = useQuery({
    ...statusQueryOptions(appliance.id),
    select: status => status.state === 'idle',
  });
  const links = LINKS.filter(({ route, feature }) =>
    // An idle appliance has Choose course among its shortcuts.
    route === 'CoursePicker'
      ? !isIdle
      : !feature || hasFeature(appliance, feature),
  );

  return (
    <ListGroup>
      {links.map(({ route, icon, title, subtitle }) => (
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
