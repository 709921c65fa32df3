import { getErrorMessage } from '../../api/errors';
import type { Feature, NotificationPrefs } from '../../api/generated';
import {
  type IconName,
  ListGroup,
  Note,
  OfflineBanner,
  QueryView,
  Screen,
  SectionTitle,
  ToggleRow,
  useToast,
} from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useAppliance } from '../../queries/appliances';
import {
  useNotificationPrefs,
  useUpdateNotificationPref,
} from '../../queries/notifications';
import type { RootStackScreenProps } from '../../types/navigation';
import { hasFeature } from '../../utils/hasFeature';
import { PushPermissionBanner } from './PushPermissionBanner';

interface Toggle {
  key: keyof NotificationPrefs;
  title: string;
  subtitle: string;
  icon: IconName;
  feature?: Feature;
}

const TOGGLES: Toggle[] = [
  {
    key: 'finished',
    title: 'Run finished',
    subtitle: 'As soon as a wash is done',
    icon: 'checkmark-circle-outline',
  },
  {
    key: 'unloadReminder',
    title: 'Unload reminder',
    subtitle: 'If not unloaded in 30 minutes',
    icon: 'basket-outline',
  },
  {
    key: 'error',
    title: 'Errors',
    subtitle: 'Also lost reservations and going offline',
    icon: 'warning-outline',
  },
  {
    key: 'care',
    title: 'Care reminders',
    subtitle: 'Tub and drain filter cleaning',
    icon: 'sparkles-outline',
    feature: 'careNotice',
  },
  {
    key: 'lowSupply',
    title: 'Low detergent',
    subtitle: 'Detergent and softener tanks',
    icon: 'water-outline',
    feature: 'autoDose',
  },
];

export function NotificationSettingsScreen({
  route,
}: RootStackScreenProps<'NotificationSettings'>) {
  const appliance = useAppliance(route.params.applianceId);
  const prefsQuery = useNotificationPrefs(appliance.id);
  const toggles = TOGGLES.filter(
    ({ feature }) => !feature || hasFeature(appliance, feature),
  );

  return (
    <Screen title="Notifications">
      <QueryView query={prefsQuery}>
        {prefs => (
          <>
            <OfflineBanner />
            <PushPermissionBanner showsDenial />
            <SectionTitle title={appliance.nickname} />
            <ListGroup>
              {toggles.map(toggle => (
                <PreferenceRow
                  key={toggle.key}
                  applianceId={appliance.id}
                  toggle={toggle}
                  savedValue={prefs[toggle.key]}
                />
              ))}
            </ListGroup>
            <Note>
              These choices are yours alone and apply to all your phones. Every
              notice is kept in Activity either way.
            </Note>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

type PreferenceRowProps = {
  applianceId: string;
  toggle: Toggle;
  savedValue: boolean;
};

function PreferenceRow({
  applianceId,
  toggle: { key, title, subtitle, icon },
  savedValue,
}: PreferenceRowProps) {
  const showToast = useToast();
  const isConnected = useIsConnected();
  const update = useUpdateNotificationPref(applianceId, key);

  // Unlike a `mutate` callback, the rejection is also reported after the screen has closed.
  const saveValue = (value: boolean) =>
    update.mutateAsync(value).catch((error: unknown) => {
      showToast(`“${title}” wasn’t saved. ${getErrorMessage(error)}`, 'danger');
    });

  return (
    <ToggleRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      value={update.isPending ? update.variables : savedValue}
      disabled={!isConnected}
      onValueChange={value => void saveValue(value)}
    />
  );
}
