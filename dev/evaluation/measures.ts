import type { Script, SectionKind } from '@/domain/script';
import type { Pack } from '@/engine';
import { headWord, mentions, wordsOf } from '@/engine/overlap';
import { tidyIdea } from '@/engine/read/tidyIdea';
import { wordsOfSection } from '@/engine/regenerate';

import { allWords } from './scriptFaults';

const ABOUT_THE_IDEA: readonly SectionKind[] = ['hook', 'scenes', 'shots', 'caption', 'hashtags'];

/** The sections that lack the head word of the subject that the reader found. */
export function sectionsWithoutSubject(script: Script, pack: Pack): SectionKind[] {
    const { idea, templateId } = script.request;
    const subject = wordsOf(headWord(pack.read(tidyIdea(idea).text, templateId).subject)).join('');
    // Tags have no spaces or punctuation, so none is compared.
    return ABOUT_THE_IDEA.filter(
        (kind) => !mentions(wordsOf(wordsOfSection(kind, script)).join(''), subject),
    );
}

const NUMBER = /[$£€¥₹]?\d+(?:[.,:]\d+)*%?/g;
const NAME =
    /(?<=[\p{Ll},] )\p{Lu}\p{Ll}[\p{L}]*|(?<=[\u3400-\u9fff] ?)[A-Za-z]{2,}|[A-Za-z]{2,}(?= ?[\u3400-\u9fff])/gu;

/** Prices, numbers and names, found without the reader. Capitals in Title Case mark no name. */
export function particulars(idea: string): string[] {
    const { text } = tidyIdea(idea);
    const names = text.match(NAME) ?? [];
    const inTitleCase = names.length >= wordsOf(text).length / 2.5;
    return [...(text.match(NUMBER) ?? []), ...(inTitleCase ? [] : names)];
}

export function lostParticulars(script: Script): string[] {
    const words = allWords(script);
    return particulars(script.request.idea).filter((particular) => !mentions(words, particular));
}

/** The share of one script's spoken lines that the other has too, with both ideas' words masked. */
export function sharedLines(one: Script, other: Script): number {
    const own = new Set(wordsOf(`${one.request.idea} ${other.request.idea}`.toLowerCase()));
    const masked = ({ hook, shots }: Script): string[] =>
        [hook, ...shots].map(({ line }) =>
            wordsOf(line.toLowerCase())
                .filter((word) => !own.has(word))
                .join(' '),
        );
    const theirs = new Set(masked(other));
    const ours = masked(one);
    // A line that is all the user's words masks to nothing, and is nobody else's.
    return ours.filter((line) => line !== '' && theirs.has(line)).length / ours.length;
}
