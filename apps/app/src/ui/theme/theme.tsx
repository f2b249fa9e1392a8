import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { type Colors, palettes, radius, space, water } from './tokens.ts';

export interface Theme {
  dark: boolean;
  colors: Colors;
  space: typeof space;
  radius: typeof radius;
  water: typeof water;
}

const shared = { space, radius, water };
const lightTheme: Theme = { ...shared, dark: false, colors: palettes.light };
const darkTheme: Theme = { ...shared, dark: true, colors: palettes.dark };
const waterTheme: Theme = { ...shared, dark: true, colors: palettes.onWater };

const ThemeContext = createContext(lightTheme);

/** Gives its children the system's light or dark theme. */
export function SystemTheme({ children }: { children: ReactNode }): ReactNode {
  return <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

/** Recolours everything inside for a ground of deep water, by day and by night. */
export function OnWater({ children }: { children: ReactNode }): ReactNode {
  return <ThemeContext value={waterTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that returns the styles for the current theme. Each theme's styles are built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
