import { create } from 'zustand';

interface LayoutState {
  /** Includes the bottom inset and anything stacked above the tabs. */
  tabBarHeight: number;
  /** The height of the focused screen's tab bar or footer. The toast is positioned above it. */
  bottomBarHeight: number;
}

/** Measurements of mounted views. They are not user state, so `resetStores` leaves them. */
export const useLayoutStore = create<LayoutState>(() => ({ tabBarHeight: 0, bottomBarHeight: 0 }));
