import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import {
  Banner,
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
  SectionTitle,
  Skeleton,
} from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useAccount } from '../../queries/account';
import { radii } from '../../theme';
import type { TabScreenProps } from '../../types/navigation';
import { AppearanceSection } from './AppearanceSection';
import { ApplianceSection } from './ApplianceSection';
import { ProfileCard } from './ProfileCard';
import { SignOutSheet } from './SignOutSheet';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>) {
  const { data: user, error, isPending, refetch } = useAccount();
  const isConnected = useIsConnected();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen isTab title="Account">
      <OfflineBanner />
      {isPending && <Skeleton height={92} radius={radii.card} />}
      {user && (
        <ProfileCard
          user={user}
          onPress={() => navigation.navigate('EditName')}
        />
      )}
      {!user && error && isConnected && (
        <Banner
          tone="danger"
          title="Your profile didn’t load"
          message={getErrorMessage(error)}
          actionLabel="Retry"
          actionIcon="refresh"
          onAction={refetch}
        />
      )}
      <ApplianceSection />
      <AppearanceSection />

      <SectionTitle title="Support" />
      <ListGroup>
        <ListRow
          icon="help-circle-outline"
          title="Help"
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          icon="information-circle-outline"
          title="About Spinwell"
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>

      <SectionTitle title="Security" />
      <ListGroup>
        <ListRow
          icon="mail-outline"
          title="Change email"
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          chevron={false}
          onPress={() => setIsSignOutVisible(true)}
        />
        <ListRow
          destructive
          icon="trash-outline"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <SignOutSheet
        visible={isSignOutVisible}
        onCancel={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}
