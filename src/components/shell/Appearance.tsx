import { useLocales } from 'expo-localization';
import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DirectionView } from '@/components/ui/DirectionView';
import { directionOf, systemLanguage } from '@/domain/languages';
import type { Settings } from '@/domain/settings';
import { ThemeContext } from '@/hooks/useTheme';
import { TranslationContext } from '@/hooks/useTranslation';
import { translationFor } from '@/lib/i18n';
import { THEMES } from '@/lib/theme';
import { declareLanguage } from '@/lib/typesetting';

interface AppearanceProps {
    uiLanguage: Settings['uiLanguage'];
    children: ReactNode;
}

/** Provides the theme, the language and its direction. */
export function Appearance({ uiLanguage, children }: AppearanceProps): ReactNode {
    const dark = useColorScheme() === 'dark';
    const deviceTags = useLocales().map((locale) => locale.languageTag);
    const language = uiLanguage === 'system' ? systemLanguage(deviceTags) : uiLanguage;
    const direction = directionOf(language);
    const theme = dark ? THEMES.dark : THEMES.light;
    const base = dark ? DarkTheme : DefaultTheme;

    useEffect(() => declareLanguage(language), [language]);
    useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

    return (
        <ThemeContext value={theme}>
            <TranslationContext value={translationFor(language)}>
                <ThemeProvider
                    value={{ ...base, colors: { ...base.colors, background: theme.colors.page } }}>
                    <LocaleProvider direction={direction}>
                        <StatusBar style="auto" />
                        <DirectionView
                            direction={direction}
                            style={theme.tw`flex-1 overflow-hidden bg-page`}>
                            {children}
                        </DirectionView>
                    </LocaleProvider>
                </ThemeProvider>
            </TranslationContext>
        </ThemeContext>
    );
}
