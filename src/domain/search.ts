import type { Project } from './project';
import { foldCase, toAsciiDigits, toSingleLine } from './text';

// Latin and Cyrillic accents, Arabic vowel marks and tatweel, and the emoji selector. The marks of
// Hindi, Thai and kana stay, because they spell different words.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0640\u064b-\u065f\u0670\ufe0f]/g;
/** What people type in place of characters that Unicode does not decompose. */
const PLAIN: Record<string, string> = {
    đ: 'd',
    ø: 'o',
    ł: 'l',
    æ: 'ae',
    œ: 'oe',
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

function foldForSearch(text: string): string {
    return toAsciiDigits(foldCase(toSingleLine(text)))
        .normalize('NFD')
        .replace(OPTIONAL_MARKS, '')
        .replace(HAS_PLAIN_FORM, (character) => PLAIN[character] ?? character)
        .normalize('NFC');
}

type Searchable = Pick<Project, 'title' | 'idea'>;

const foldedText = new WeakMap<Searchable, string>();

/** Folded once for each project, so that a keystroke only compares. */
export function searchText(project: Searchable): string {
    let text = foldedText.get(project);
    if (text === undefined) {
        text = foldForSearch(`${project.title} ${project.idea}`);
        foldedText.set(project, text);
    }
    return text;
}

/** The projects whose title or idea holds every word of the query, in any case, accent or width. */
export function searchProjects<T extends Searchable>(
    projects: readonly T[],
    query: string,
): readonly T[] {
    const words = foldForSearch(query).split(' ').filter(Boolean);
    if (words.length === 0) return projects;
    return projects.filter((project) => words.every((word) => searchText(project).includes(word)));
}
