import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** Whether there is room for the desk layout: a sidebar, and a list beside its detail. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
