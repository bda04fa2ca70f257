import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from '../constants/theme';
import { ThemeContext } from '../contexts/ThemeContext';

export function useTheme(): Theme {
    return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. `buildStyles` runs once per color scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>
): () => Styles {
    const stylesByTheme = new Map<Theme, Styles>();
    return function useStyles() {
        const theme = useTheme();
        const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
        stylesByTheme.set(theme, styles);
        return styles;
    };
}
