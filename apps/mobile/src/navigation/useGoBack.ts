import { useNavigation } from '@react-navigation/native';
import { openTab } from './navigation-ref';

export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : openTab('Assets'));
}
