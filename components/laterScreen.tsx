import { SCREENS } from './screens';

/** A screen behind the tool list. A phone's bundle is one file, so there is nothing to wait for. */
export const laterScreen = (name: keyof typeof SCREENS) => SCREENS[name]();
export const preloadScreens = () => {};
