import { VENUE_KINDS } from '../../../brief';
import type { Draft } from '../forms/draft';
import { isOneOf, nounPhraseAt } from '../syntax/nounPhrase';
import { at, first, hasTag, isTag, isWord, say, skip, type Phrase } from '../words/token';
import { counted, thereIs } from './nouns';
import { rewrite, type Rewrite } from './rewrite';

const OWN_DOING =
    /^(?:now )?(?:closed|closing|shut|shutting|hiring|recruiting|moving|relocating|reopening|looking for|seeking|raising|collecting|fundraising|giving away|sold out|opening (?:late|early|on|at))\b/i;
const CALLED_OFF = [
    'closed',
    'shut',
    'cancelled',
    'canceled',
    'postponed',
    'rescheduled',
    'moved',
    'closing',
];

const SOUGHT: Rewrite[] = [
    [/^(?:last seen|found|lost|taken|stolen|left) /, 'it was $&'],
    [/^(?:near|by|outside|at|on|in) /, 'it was $&'],
    [/^(?:answers|responds|needs|has|is|may|might) /, 'it $&'],
    [
        /^(?:called|named|wearing|microchipped|chipped|missing|scared|\d+ (?:years?|months?) old)\b/,
        "it's $&",
    ],
    [/^reward\b/, "there's a $&"],
];

/** A notice's heading as its writer would say it: "closed Monday", "models needed". */
export function announcement(premise: Phrase, { traits = [] }: Draft): string | undefined {
    const text = say(premise);
    if (hasTag(premise, 'be', 'modal') || first(premise).tag === 'pron') return undefined;
    if (OWN_DOING.test(text)) return `we're ${text}`;
    if (/^(?:new|holiday) (?:\w+ )?hours\b/.test(text)) return `we have ${text}`;
    const named = skip(premise.slice(1), (token) => token.tag === 'mark');
    if (traits.includes('notice:appeal') && nounPhraseAt(named)) {
        if (first(premise).low === 'found') return `we've found ${counted(named)}`;
        if (isWord(first(premise), 'lost', 'missing', 'stolen'))
            return `we're looking for ${counted(named).replace(/^(?:(an?) |(?:my|our|the) )?/, (lead: string, article?: string) => `${article ? 'a ' : lead}${first(premise).low} `)}`;
    }
    const verb = premise.findIndex((token) =>
        isWord(token, 'needed', 'wanted', 'looking', 'hiring', 'seeking', ...CALLED_OFF),
    );
    if (verb > 0) {
        const [name, tail] = [premise.slice(0, verb), premise.slice(verb + 1)];
        if (name.some((token) => isTag(token, 'verb', 'prep', 'adv'))) return undefined;
        if (isWord(at(premise, verb), 'needed', 'wanted'))
            return `we need ${say(name) === 'help' ? 'help' : counted(name)} ${say(tail)}`.trim();
        const the = isTag(first(name), 'det', 'poss') || first(name).isName ? '' : 'the ';
        return `${the}${say(name)} ${at(name, verb - 1).isPlural ? 'are' : 'is'} ${say(premise.slice(verb))}`;
    }
    const isOn = traits.includes('notice:event') || traits.includes('notice:sale');
    if (!isOn || premise.some((token) => token.isFinite)) return undefined;
    if (/^(?:\S+ off|half.price|2.for.1)\b/.test(text)) return `it's ${text}`;
    if (!nounPhraseAt(premise)) return undefined;
    if (/^(?:grand )?(?:re)?opening\b/.test(text)) return `it's our ${text}`;
    return isWord(first(premise), 'our', 'my', 'the') ? `it's ${text}` : thereIs(premise);
}

/** What a lost-and-found notice says of the pet or the thing. */
export function ofSought(words: Phrase): string | undefined {
    const known = rewrite(SOUGHT, say(words));
    const noun = nounPhraseAt(words);
    if (known || !noun || first(words).low === 'no') return known;
    if (
        first(words).isName &&
        noun.kind !== 'pet' &&
        words.length > 1 &&
        isOneOf(noun, VENUE_KINDS)
    )
        return `it was around ${say(words)}`;
    const isPart =
        noun.kind !== 'pet' &&
        noun.head.sense !== undefined &&
        !isWord(at(words, noun.end), 'called', 'named');
    return `${isPart ? 'it has' : "it's"} ${counted(words)}`;
}
