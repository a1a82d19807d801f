import { VENUE_KINDS } from '../../../brief';
import type { Draft } from '../forms/draft';
import { isOneOf } from '../syntax/nounPhrase';
import { first, hasTag, isCue, isTag, isWord, say, type Phrase, type Token } from '../words/token';
import { rewrite, type Rewrite } from './rewrite';

/** Verbs that tell the viewer what to do, though most are nouns too. */
const CALL_TO_ACT =
    /^(?:(?:please|just) \w|(?:(?:pre-?)?order|book|dm|text|call|apply|comment|sign[ -]up|message|email|visit|come|meet|buy|get|tap|click|subscribe|follow|tag|share|find|take|pick|choose|register|rsvp|ask|join|scan|cancel|skip|pause|pay|enrol+|reserve|donate|drop|pop|shop)(?:$| (?:by|to|for|at|in|on|via|before|through|with|and|or|us|me|an?|the|your|one|two|\d+|now|online|ahead|early|today|home|any ?time|below)\b))/i;

/** How to get or join something. "We" is whoever runs it. */
const ARRANGEMENTS: Rewrite[] = [
    [/^(buy (?:\w+ ){1,2}?)(?:and )?(get )/, '$1and $2'],
    [/^(?:promo |discount )?code \w/, 'use $&'],
    [
        /^(link|details|menu|info|tickets?|form) in (?:(?:my|our|the) )?bio$/,
        'you can find the $1 in the bio',
    ],
    [/^online$/, "it's all online"],
    [
        /^(?:on zoom|in[ -](?:person|store)|online (?:and|or|only)|by appointment|(?:full|part)-time|first come)\b/i,
        "it's $&",
    ],
    [
        /^(?:cash|card|members|pick-?up|collection|delivery|takeaway|appointments?|adults|walk-ins?|standing room) only\b/,
        "it's $&",
    ],
    [/^back (?:on |in |at |from |open |next |tomorrow|[A-Z\d])/, "we're $&"],
    [/^(?:re)?open(?:ing)? (?:again|as (?:usual|normal))|^reopening /, "we're $&"],
    [
        /^(?:now )?(?:open|closed|shut)(?:$| (?:till|until|from|daily|late|early|every|all|on|at|for|now|weekends|weekdays|\d|[A-Z]))/,
        "it's $&",
    ],
    [/^(?:(?:only|just) )?(?:1|one) (?:\w+ )?left\b/, "there's $&"],
    [
        /^(?:(?:only|just) )?(?:\d+|a few|two|three|four|five|six|ten) (?:(?:\w+ )?(?:left|available)|spots|spaces|places|seats|slots|tickets)\b/,
        'there are $&',
    ],
    [/^limited (?:edition|run|batch)\b/, "it's a $&"],
    [
        /^(?:max|maximum|up to) (\d+ (?:people|kids|children|students|guests|dogs|per \w+))/,
        'it takes up to $1',
    ],
    [/^(?:\d+%|[$£€]\d+) off\b/, 'you get $&'],
    [
        /^(?:half[ -]price|free)(?:$| (?:for|to|with|on|if|until|till|this|all|before|after)\b)/,
        "it's $&",
    ],
    [/^(\d+ (?:hours?|days?|weeks?))'? notice$/, "we need $1' notice"],
    [/^(deadline|goal|target|closing date):? (?:is )?/, 'the $1 is '],
    [/^all (?:levels|ages|abilities)$/, "it's for $&"],
    [/^same (?!day|week|night)/, "it's the $&"],
    [/^(?:halfway|nearly|almost) there\b/, "we're $&"],
    [/^\d+.(?:night|day|hour|person|month|item) minimum$|^restock (?!and)/, "there's {a} $&"],
    [/^walk.ins (?=welcome)/, '$&are '],
    [/^(\d+ \w+s) max(?:imum)?$/, 'it takes up to $1'],
    [/^\d\d?\+$/, "it's for ages $&"],
    [/^while you wait$/, "it's done $&"],
    [/^[\w-]+(?: \w+)? only$/, "it's $&"],
    [/^own \w+$/, 'you need your $&'],
    [/^while stocks last/, "it's only $&"],
    [/^(?:available|in stock|back in stock|out now|coming)\b/, "it's $&"],
    [/^(?:start|starting) (immediately|asap|now)$/, 'you can start $1'],
];

const TIME_WORDS =
    /^(?:the|this|next|every|each|all|other|only|and|or|to|on|at|from|till|until|after|before|-|–|daily|weekly|monthly|nightly|school|work|march|may|sat|sun|[ap]m|(?:mon|tue|wed|thu|fri|sat)\w*-\w+|\d[\d:./–-]*(?:[ap]m|st|nd|rd|th)?(?:-[\d:]+[ap]m)?)$/;
const HOUR_RANGE = /\b\d[\d:]*(?:[ap]m)?(?:[-–]| to | till )\d/;

function isTimeWord(token: Token): boolean {
    return isCue(token, 'day', 'time') || TIME_WORDS.test(token.low);
}

/** "11-5", "9 to 4 daily", "closes at 2". */
export function isOpeningHours(words: Phrase): boolean {
    const text = say(words);
    return (
        /^(?:opens?|closes?|shuts?) (?:at|from|by|early|late|\d)/.test(text) ||
        /^(?:[01]?\d(?:[:.]\d\d)?(?:[ap]m)?(?:[-–]| to | till )\d\d?(?:[:.]\d\d)?(?:[ap]m)?)(?: daily| every day)?$/.test(
            text,
        )
    );
}

/** Words that only say when: "Saturday mornings", "every 4 weeks", "9-4 daily". */
function asWhen(words: Phrase, { thing, form }: Draft): string | undefined {
    const [opener, text] = [first(words), say(words)];
    const isClock = /^\d[\d:.]*[ap]m/.test(text) || isOpeningHours(words);
    const isCounted = opener.tag === 'num' && !isClock && !words.some((word) => isCue(word, 'day'));
    if (isCounted || !words.every(isTimeWord) || hasTag(words, 'price')) return undefined;
    if (text.endsWith(' only')) return `it's ${text}`;
    const isVenue = form !== 'notice' && !!thing && isOneOf(thing, VENUE_KINDS);
    if (HOUR_RANGE.test(text) && isVenue) return `it's open ${text}`;
    const lead = form === 'thing' && !isVenue ? "it's available" : "it's";
    if (isClock) return HOUR_RANGE.test(text) ? `it's ${text}` : `${lead} at ${text}`;
    if (/^(?:morning|afternoon|evening)s\b/.test(text))
        return `it's ${form === 'notice' ? '' : 'available '}${text}`;
    const isBare =
        isTag(opener, 'prep', 'det', 'sub') ||
        /ly$/.test(opener.low) ||
        isWord(opener, 'next', 'today', 'tonight', 'tomorrow');
    return `${lead} ${isBare ? '' : 'on '}${text.replace(/(?<=days?) (?=[\d:]+[ap]m$)/, ' at ')}`;
}

export function isCallToAct(words: Phrase): boolean {
    return CALL_TO_ACT.test(say(words));
}

/** When, where and how something is to be had, as a sentence. */
export function asArrangement(words: Phrase, draft: Draft): string | undefined {
    const said = rewrite(ARRANGEMENTS, say(words)) ?? asWhen(words, draft);
    if (draft.form === 'review') return said?.replace(/^we\b/, 'they');
    const isOwnDoor = draft.form === 'notice' && !draft.thing;
    return isOwnDoor ? said?.replace(/^it's(?= (?:now )?(?:open|closed|shut))/, "we're") : said;
}
