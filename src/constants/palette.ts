const light = {
    page: '#FFFFFF',
    surface: '#F4F4F5',
    raised: '#FFFFFF',
    line: '#E4E4E7',
    ink: '#09090B',
    muted: '#62626B',
    accent: '#E11D48',
    'accent-ink': '#BE123C',
    caution: '#854D0E',
    'caution-wash': '#FEF3C7',
    danger: '#B91C1C',
    'danger-fill': '#DC2626',
    'neutral-fill': '#52525B',
    'on-fill': '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.55)',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
    ...light,
    page: '#000000',
    surface: '#18181B',
    raised: '#27272A',
    line: '#34343A',
    ink: '#FAFAFA',
    muted: '#A1A1AA',
    'accent-ink': '#FB7185',
    caution: '#FCD34D',
    'caution-wash': '#3A2A08',
    danger: '#F87171',
};

export const PALETTES = { light, dark };
