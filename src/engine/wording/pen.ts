import type { Language } from '@/domain/languages';
import type { Style } from '@/domain/options';
import type { Blank } from '@/domain/script';

import type { BlankTable } from '../pack';
import type { ParsedWording } from './parse';

/** What is remembered while one section is written. */
export interface Pen {
    language: Language;
    seed: number;
    /** How often the section has been regenerated. */
    counter: number;
    /** The words of the version that this one takes the place of. */
    replaces: string;
    /** Whether what stays is given notes on doing it another way. */
    retakes?: boolean;
    /** The storyline's table, then the language's. */
    blankTables: BlankTable[];
    /** The blanks that the script already has, which keep their seconds and answers. */
    existingBlanks: readonly Blank[];
    /** The idea as typed, whose own brackets must not be taken for blanks. */
    idea: string;
    /** For new spoken lines: another style whose lines it may use. */
    borrowedStyle?: Style;
    /** No other line may repeat it. */
    hookLine?: string;
    /** The wordings already in this section. */
    used: Set<ParsedWording>;
    /** What the section says so far, in lower case, a line each. */
    said: string;
}

export function markSaid(text: string, pen: Pen): void {
    pen.said += `${text.toLowerCase()}\n`;
}
