import { Linking } from 'react-native';

import { useToast } from '../../components/ui';

/** Opens https addresses only: another scheme could start a call or another app. */
export function useOpenShopPage() {
  const showToast = useToast();
  const showFailure = () =>
    showToast('Couldn’t open the shop’s page', 'danger');
  return (url: string) => {
    if (url.startsWith('https://')) Linking.openURL(url).catch(showFailure);
    else showFailure();
  };
}
