import { chooseKit, type KitIndex } from '../chooseKit';
import { SHORT_KIN } from './person';
import { findRuns, isAbsent, mayBePartial, slice, type Phrase } from './phrase';

const MOST_KEYWORDS = 4;
const SUBJECT_WEIGHT = 3;
const ASIDE_WEIGHT = 0.5;
/** A word this rare says something about the idea. */
const TELLING_COST = 9;

/** Whole words for hashtags: the subject, then the listed words, then other uncommon nouns. */
export function keywordsOf(
    idea: Phrase,
    subjects: (Phrase | undefined)[],
    kits: KitIndex,
): string[] {
    const isTag = (phrase?: Phrase): phrase is Phrase =>
        Boolean(phrase && /^[nwxhvast]{1,3}$/.test(phrase.tags));
    const words = idea.words.filter((_, at) => !mayBePartial(idea, at) && !isAbsent(idea, at));
    const candidates = [
        ...subjects.filter(isTag),
        ...words.filter(
            (word) => word.thing && word.thing.kind !== 'abstract' && word.cast !== 'cast:unseen',
        ),
        ...findRuns(idea, kits)
            .filter(({ start }) => !isAbsent(idea, start))
            .map(({ start, end }) => slice(idea, start, end))
            .filter(({ tags }) => tags !== 'nv'),
        ...words.filter(
            (word) => 'nwxh'.includes(word.tag) && word.cost >= TELLING_COST && !word.thing,
        ),
    ].map(({ key, text }) => (SHORT_KIN.test(key) ? text + text : text));
    return [...new Set(candidates)]
        .filter((text) => text.length > 1 && !/^(?:我.+|人均|本店)$/.test(text))
        .slice(0, MOST_KEYWORDS);
}

export function kitOf(
    idea: Phrase,
    lead: Phrase,
    subject: Phrase | undefined,
    kits: KitIndex,
): string | null {
    const matches = findRuns(idea, kits).map(({ key, start, end }) => {
        const weight = subject?.key.includes(key)
            ? SUBJECT_WEIGHT
            : lead.key.includes(key)
              ? 1
              : ASIDE_WEIGHT;
        // What is done says more about the topic than who it is done for.
        const isRelative = /family|partner|friend/.test(idea.words[start]?.cast ?? '');
        return { word: key, start, end, weight: isRelative && weight > 1 ? 1 : weight };
    });
    // A compound that no kit lists may end in a word that one does.
    const endings = [3, 2].map(
        (length) => subject?.key.replace(/[党族]$/, '').slice(-length) ?? '',
    );
    return (
        chooseKit(kits, matches) ??
        endings.map((ending) => kits.get(ending)?.[0]).find(Boolean) ??
        null
    );
}
