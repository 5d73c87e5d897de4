import { router, useNavigation } from 'expo-router';

/** Returns to Discover with the search that it was left on, which its bare address would clear. */
export function useBackToDiscover(): () => void {
  const navigation = useNavigation();
  return () => {
    const tabs = navigation.getState()?.routes.find(({ name }) => name === '(tabs)');
    const discover = tabs?.state?.routes.find(({ name }) => name === 'discover');
    router.dismissTo({ pathname: '/discover', params: { ...discover?.params } });
  };
}
