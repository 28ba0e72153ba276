import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLayoutStore } from '../../stores/layoutStore';

/** Publishes `bottomBarHeight` while the screen is focused, so that the toast clears the bar. */
export function useBottomBarHeight(bottomBarHeight: number): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) useLayoutStore.setState({ bottomBarHeight });
  }, [bottomBarHeight, isFocused]);
}
