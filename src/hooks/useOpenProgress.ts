import { useStackNavigation } from '../navigation/stack';
import { resetProgressScroll } from '../stores/progressStore';

/** Returns the function that shows the top of the Progress tab. */
export function useOpenProgress(): () => void {
  const navigation = useStackNavigation();
  return () => {
    resetProgressScroll();
    navigation.popTo('Tabs', { screen: 'Progress' });
  };
}
