import { PHYSICAL_KINDS, type BriefSlots, type ObjectKind, type OwnProp } from '../../brief';
import { shortForms } from '../shortForms';
import { splitClauses } from './clauses';
import { sumOf } from './facts';
import type { Dictionary } from './lexicon';
import { spokenLength, thingsIn } from './nounPhrase';
import { openingSentence } from './opening';
import type { Outline } from './outline';
import { afterTags, phraseOf, type Phrase } from './phrase';
import { FOR_SALE } from './roles';
import { modifierOf, sparkOf } from './spark';

/** Leaves a hook room for a few words more. */
const HOOK_LENGTH = 9;
const SHORTEST_GIST = 4;
const LONGEST_GIST = 13;
const SHORTEST_FEATURE = 3;
/** About the speaker, the viewer or the video, and not about the thing. */
const NO_FEATURE =
    /[我你:]|推荐|分享|探店|看过来|好物|必[看备]|[用买]了|真的|^(?:[就想]|因为|但|可是|不过)|[^不只]要|^\d+到\d+岁/;
/** Anything else that a review says may be a complaint. */
const PRAISE =
    /^[^不没太却像]*(?:现[^场在金]|好[吃喝看用玩]|新鲜|[很挺超巨][新大香脆嫩软好顶棒]|量.?[足大]|免费|管够|随便吃|绝了|无敌|耐心|热情|安静|干净|下饭|入味|手工|[熬炖]了|出片)[^不没]*$/;
const FILMABLE: ObjectKind[] = PHYSICAL_KINDS.filter((kind) => kind !== 'room' && kind !== 'body');
/** Words that only add stress. */
const STRESS =
    /^(?:真的|其实|到底|究竟|竟然|居然|突然|终于|已经|正在|非常|特别|超级|今天|最近|全程|保姆级|手把手|沉浸式|vlog)$/;

function fits(phrase: Phrase, longest: number): boolean {
    return (
        spokenLength(phrase) <= longest &&
        phrase.key.length >= SHORTEST_GIST &&
        !/[:、]/.test(phrase.key)
    );
}

/** Only stress and a named thing's whereabouts are cut, since any other cut may lose the point. */
function gistOf({ lead, reading }: Outline): Phrase | undefined {
    const { premise = lead, form, question } = reading;
    if (question) return spokenLength(question) <= LONGEST_GIST ? question : undefined;
    const plain = phraseOf(
        premise.words.filter(
            ({ key }, at) =>
                !STRESS.test(key) ||
                premise.tags[at + 1] === 'u' ||
                /[bo]/.test(premise.tags[at - 1] ?? ''),
        ),
    );
    const isNamed = (form === 'thing' || form === 'review') && reading.thing?.kind !== 'abstract';
    return [premise, plain, ...(isNamed ? [afterTags(plain, /^[nxsf]+u/)] : [])].find((gist) =>
        fits(gist, LONGEST_GIST),
    );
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
            fits(clause, HOOK_LENGTH) &&
            !/^[cd]|i/.test(clause.tags) &&
            !taken.some(({ text }) => clause.text.includes(text)) &&
            clause.words.some(
                ({ key, tag }, at) =>
                    tag === 'm' && !/^(?:[一两几半]$|第)/.test(key) && clause.tags[at + 1] === 'q',
            ),
    );
}

/** A selling point may be part of the name: 不掉毛的浴巾. */
function featureInName({ reading: { thing } }: Outline): string | undefined {
    const modifier = thing && modifierOf(thing.whole);
    return modifier && /[不能会可免只]/.test(modifier.key) && !modifier.tags.includes('r')
        ? modifier.text
        : undefined;
}

function objectOf({ told, reading }: Outline): string | undefined {
    const listed = thingsIn(told).filter(({ name }) => name.words.at(-1)?.thing);
    return [...(reading.thing ? [reading.thing] : []), ...listed].find((thing) =>
        FILMABLE.includes(thing.kind),
    )?.name.text;
}

/** The idea's most striking words, number and object, for hooks and pictures. */
export function highlightsOf(
    outline: Outline,
    props: OwnProp[],
    { added, fold }: Dictionary,
): BriefSlots {
    const { form, thing } = outline.reading;
    const short = shortForms(outline.facts, props, {
        isFeature: ({ text }) =>
            text.length >= SHORTEST_FEATURE &&
            text.length <= HOOK_LENGTH &&
            !NO_FEATURE.test(fold(text)) &&
            (form !== 'review' || PRAISE.test(fold(text))),
        sumOf: (price) => sumOf(price, fold),
        named: (word) => word,
        comma: '、',
        and: '和',
    });
    const object = objectOf(outline);
    const isOffered = FOR_SALE.includes(form) && form !== 'notice' && thing?.kind !== 'abstract';
    const found: BriefSlots = {
        ...short,
        feature: isOffered ? (featureInName(outline) ?? short.feature) : undefined,
        gist: gistOf(outline)?.text,
        stat: outline.reading.count ? undefined : statOf(outline)?.text,
        sentence: openingSentence(outline, added),
        spark: sparkOf(outline)?.text,
        object,
        'object.you': object,
    };
    return Object.fromEntries(Object.entries(found).filter(([, value]) => value));
}
