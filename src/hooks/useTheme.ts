import { createContext, use } from 'react';

import { THEMES, type Theme } from '@/lib/theme';

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
    return use(ThemeContext);
}
