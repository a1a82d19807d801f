import type { TextStyle, ViewProps, ViewStyle } from 'react-native';

import type { Direction, Language } from '@/domain/languages';

/** The system supplies the scripts that the font lacks, in the font's own weight. */
export function font(fontFamily: string, _weight: string): Record<string, string> {
    return { fontFamily };
}

/** What makes a view lay out its children in `direction`. */
export function layoutProps(direction: Direction): ViewProps {
    return { style: { direction } };
}

/** Phones swap left for right by themselves inside a right-to-left view. */
export const START_SIDE: Record<Direction, string> = { ltr: 'left', rtl: 'left' };

/** A text input with no look of its own, which grows with its text when it is multiline. */
export const BARE_INPUT: TextStyle = { includeFontPadding: false };

/** The content container of a scroller that holds many cards. */
export const LONG_PAGE: ViewStyle = {};

/** A phone's screen reader takes the language from each text instead. */
export function declareLanguage(_language: Language): void {}
