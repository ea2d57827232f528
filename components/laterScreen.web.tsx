import { createElement, useEffect } from 'react';
import { create } from 'zustand';

type Screens = typeof import('./screens').SCREENS;

// Not React.lazy: Suspense holds its fallback for 300 ms, even if the script comes sooner.
const useScreens = create<{ screens?: Screens; error?: Error }>(() => ({}));

const load = () =>
  import('./screens').then(
    ({ SCREENS, warmUp }) => {
      useScreens.setState({ screens: SCREENS, error: undefined });
      return warmUp;
    },
    (error: Error) => useScreens.setState({ error }),
  );

export const preloadScreens = () => void load().then((warmUp) => warmUp?.());

/** A screen behind the tool list, from a second script that the list does not wait for. */
export function laterScreen(name: keyof Screens) {
  return function LaterScreen() {
    const { screens, error } = useScreens();
    useEffect(() => void (screens ?? load()), [screens]);
    if (error) {
      // Asks again, so that "Try again" finds it.
      void load();
      throw error;
    }
    return screens ? createElement(screens[name]()) : null;
  };
}
