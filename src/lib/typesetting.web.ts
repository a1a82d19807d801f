import type { CSSProperties } from 'react';
import type { TextStyle } from 'react-native';

import { directionOf, type Direction, type Language } from '@/domain/languages';

export function fontFamily(name: string): string {
    return `${name}, system-ui, sans-serif`;
}

export function layoutProps(direction: Direction): { dir: Direction } {
    return { dir: direction };
}

export const ALIGN_TO_START: Record<Direction, TextStyle> = {
    ltr: { textAlign: 'left' },
    rtl: { textAlign: 'right' },
};

export const BARE_INPUT: CSSProperties = { fieldSizing: 'content', outlineStyle: 'none' };

export function declareLanguage(language: Language): void {
    document.documentElement.lang = language;
    document.documentElement.dir = directionOf(language);
}
