import type { CSSProperties } from 'react';

import { directionOf, type Direction, type Language } from '@/domain/languages';

/** The weight is for the fallback font. The named one already has it, and must not be thickened. */
export function font(name: string, fontWeight: string): Record<string, string> {
    return { fontFamily: `${name}, system-ui, sans-serif`, fontWeight, fontSynthesis: 'none' };
}

export function layoutProps(direction: Direction): { dir: Direction } {
    return { dir: direction };
}

export const START_SIDE: Record<Direction, string> = { ltr: 'left', rtl: 'right' };

export const BARE_INPUT: CSSProperties = { fieldSizing: 'content', outlineStyle: 'none' };

/** As a flex box it would have every card laid out again on each keystroke. */
export const LONG_PAGE: CSSProperties = { display: 'block' };

export function declareLanguage(language: Language): void {
    document.documentElement.lang = language;
    document.documentElement.dir = directionOf(language);
}
