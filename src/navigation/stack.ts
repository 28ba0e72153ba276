import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { StackParams } from './routeParams';

export const Stack = createNativeStackNavigator<StackParams>();

/** Looks modal but stays in the stack: a native modal would cover sheets, dialogs and the toast. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
};

/** The typed navigation object, for a component inside a screen. */
export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
