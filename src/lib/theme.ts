import { StyleSheet } from 'react-native';
import { create, plugin, type Style, type TailwindFn } from 'twrnc';

import { PALETTES, type Palette } from '@/constants/palette';

import { font } from './typesetting';

export interface Theme {
    /**
     * Its colour classes are the palette's tokens: `bg-surface`, `text-muted`. Pass computed classes
     * as a string: React Compiler skips a component whose tagged template has a `${}`.
     */
    tw: (classes: TemplateStringsArray | string) => Style;
    colors: Palette;
}

export const COLUMN_WIDTH = 640;

const utilities = plugin(({ addUtilities }) =>
    addUtilities({
        regular: font('Inter_400Regular', '400'),
        medium: font('Inter_500Medium', '500'),
        bold: font('Inter_700Bold', '700'),
        ltr: { writingDirection: 'ltr' },
        rtl: { writingDirection: 'rtl' },
        column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
        // Lines up an icon's glyph, not its touch target, with the gutter.
        'pull-start': { marginStart: -10 },
        'pull-end': { marginEnd: -10 },
    }),
);

/** Hands each style to StyleSheet once. A browser then draws it from CSS classes, which is faster. */
function withStyleSheet(parse: TailwindFn): Theme['tw'] {
    const styles = new Map<string, Style>();
    return (classes) => {
        const key = typeof classes === 'string' ? classes : (classes[0] ?? '');
        let style = styles.get(key);
        if (!style) {
            ({ style } = StyleSheet.create({ style: parse.style(key) }));
            styles.set(key, style);
        }
        return style;
    };
}

function createTheme(colors: Palette): Theme {
    const tw = create({
        theme: {
            colors: { ...colors, transparent: 'transparent' },
            fontSize: {
                title: ['22px', '28px'],
                heading: ['18px', '25px'],
                field: ['16px', '22px'],
                body: ['15px', '21px'],
                note: ['13px', '18px'],
                tiny: ['12px', '16px'],
            },
        },
        plugins: [utilities],
    });
    return { tw: withStyleSheet(tw), colors };
}

export const THEMES = { light: createTheme(PALETTES.light), dark: createTheme(PALETTES.dark) };
