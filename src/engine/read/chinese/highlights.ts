import { FIXED_KINDS, HANDHELD_KINDS, type BriefSlots, type ObjectKind } from '../../brief';
import { splitClauses } from './clauses';
import { spokenLength, thingsIn } from './nounPhrase';
import type { Outline } from './outline';
import { afterTags, phraseOf, type Phrase } from './phrase';

const HOOK_LENGTH = 9;
const SHORTEST_GIST = 4;
const FILMABLE: ObjectKind[] = [...HANDHELD_KINDS, ...FIXED_KINDS].filter(
    (kind) => kind !== 'room' && kind !== 'body',
);
/** Words that only add stress. */
const STRESS =
    /^(?:真的|其实|到底|究竟|竟然|居然|突然|终于|已经|正在|非常|特别|超级|今天|最近|全程|保姆级|手把手|沉浸式|vlog)$/;

function fits(phrase: Phrase): boolean {
    return (
        spokenLength(phrase) <= HOOK_LENGTH &&
        phrase.key.length >= SHORTEST_GIST &&
        !/[."]/.test(phrase.tags)
    );
}

/** Only stress and a named thing's whereabouts are cut, since any other cut may lose the point. */
function gistOf({ lead, reading }: Outline): Phrase | undefined {
    const { premise = lead, form, question } = reading;
    if (question || form === 'unknown' || premise.tags.includes('i')) return undefined;
    const plain = phraseOf(
        premise.words.filter(
            ({ key }, at) =>
                !STRESS.test(key) ||
                premise.tags[at + 1] === 'u' ||
                /[bo]/.test(premise.tags[at - 1] ?? ''),
        ),
    );
    const isNamed = (form === 'thing' || form === 'review') && reading.thing?.kind !== 'abstract';
    return [premise, plain, ...(isNamed ? [afterTags(plain, /^[nxsf]+u/)] : [])].find(fits);
}

/** A whole short clause, so that the number keeps what it counts. Prices have slots of their own. */
function statOf({ told, facts, items, reading }: Outline): Phrase | undefined {
    const taken = [
        ...facts.filter(({ kind }) => kind !== 'detail'),
        ...items,
        ...(reading.turn ? [reading.turn] : []),
    ];
    return splitClauses(told).find(
        (clause) =>
            fits(clause) &&
            !/^[cd]|i/.test(clause.tags) &&
            !taken.some(({ text }) => clause.text.includes(text)) &&
            clause.words.some(
                ({ key, tag }, at) =>
                    tag === 'm' && !/^(?:[一两几半]$|第)/.test(key) && clause.tags[at + 1] === 'q',
            ),
    );
}

/** The idea's most striking words, number and object, for hooks and pictures. */
export function highlightsOf(outline: Outline): BriefSlots {
    const { told, reading } = outline;
    const isPresent = ({ words: [first] }: Phrase): boolean =>
        !/b[vpo]?$/.test(
            told.tags.slice(
                0,
                told.words.findIndex((word) => word === first),
            ),
        );
    const listed = thingsIn(told).filter(({ name }) => name.words.at(-1)?.thing);
    const object = [...(reading.thing ? [reading.thing] : []), ...listed].find(
        ({ kind, name }) => FILMABLE.includes(kind) && isPresent(name),
    )?.name.text;
    const gist = gistOf(outline)?.text;
    const stat = reading.count ? undefined : statOf(outline)?.text;
    return {
        ...(gist && { gist }),
        ...(stat && { stat }),
        ...(object && { object, 'object.you': object }),
    };
}
