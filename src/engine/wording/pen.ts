import type { Language } from '@/domain/languages';

import type { BlankTable } from '../pack';
import type { ParsedWording } from './parse';

/** What is remembered while one section is written. */
export interface Pen {
    language: Language;
    seed: number;
    /** How often the section has been regenerated. */
    counter: number;
    /** The storyline's table, then the language's. */
    blanks: BlankTable[];
    /** A longer script leaves more time for an answer, and so needs fewer lines around it. */
    answerScale: number;
    /** The idea as typed, whose own brackets must not be taken for blanks. */
    idea: string;
    /** It writes spoken lines. */
    speaks?: boolean;
    /** The wordings already in this section. */
    used: Set<ParsedWording>;
    /** What the section says so far, in lower case, a line each. */
    said: string;
}
