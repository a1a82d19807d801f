import { create, plugin, type TailwindFn } from 'twrnc';

import { PALETTES, type Palette } from '@/constants/palette';

import { font } from './typesetting';

export interface Theme {
    /** Its colour classes are the palette's tokens: `bg-surface`, `text-muted`. */
    tw: TailwindFn;
    colors: Palette;
}

export const COLUMN_WIDTH = 640;

const utilities = plugin(({ addUtilities }) =>
    addUtilities({
        regular: font('Inter_400Regular', '400'),
        medium: font('Inter_500Medium', '500'),
        bold: font('Inter_700Bold', '700'),
        column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
        // Lines up an icon's glyph, not its touch target, with the gutter.
        'pull-start': { marginStart: -10 },
        'pull-end': { marginEnd: -10 },
    }),
);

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
    return { tw, colors };
}

export const THEMES = { light: createTheme(PALETTES.light), dark: createTheme(PALETTES.dark) };
