import { hasLetterOrDigit } from '@/domain/text';

import { anyOf, entriesOf, type Hint, type Lexicon } from './lexicon';
import { createRequestStripper } from './requests';

interface Unlabelled {
    text: string;
    hint: Hint;
}

const LABEL = /^(?:[[(]([^\])]{1,24})[\])]:?|([^:]{1,24}?)(?::| [-–—|] ))\s*/;
const ARROW = / ?(?:→|[-=]{1,2}>) ?/;

/** Short forms and habits of typing, with the words that they stand for. */
const EXPANSIONS: [RegExp, string][] = [
    [/^tifu\W+(?:and |when i |i )/i, 'I '],
    [/^tifu\W+(?:by )?(?=(?:not |\w+ly )?\w+ing\b)/i, 'I messed up by '],
    [/^tifu ?[:,.-]+ ?/i, 'storytime: '],
    [/^tifu\b/i, 'I messed up'],
    [/^aitah?(?= for )/i, 'am I wrong'],
    [/^wibta(?= if | for )/i, 'would I be wrong'],
    [/^dae\b/i, 'does anyone else'],
    [/ \*[^*]{1,24}\*(?= ?[|(]|$)|,? (?:(?:ep|episode|pt)\.? ?#?|#)\d+(?= ?[|:(]|$)/i, ''],
    [
        / [+&] (?:(?:try.on )?haul|q&a|giveaway|vlog|review|tips)\W*$|(?<= (?:in|on|at) .+) vlog$/i,
        '',
    ],
    [/^\w+ made me buy (?:it|this)[:!]+ /i, ''],
    [/\bgrwm\b/i, 'get ready with me'],
    [/\bditl(?= of| as)/i, 'a day in the life'],
    [/\bno one\b/gi, 'nobody'],
    [
        /\bits(?= (?:an?|the|my|his|her|their|our|your|not|so|ok|okay|just|actually|been|too|really)\b)/gi,
        "it's",
    ],
    [/^(?:the|that) (?:one )?time (?:when |that )?(?=(?:i|we|my) )/i, 'storytime: '],
    [
        /^(?:teach|show)(?:ing)? (?:people|ppl|everyone|viewers|beginners|you) (?:how )?to /i,
        'how to ',
    ],
    [/ (?:lol|lmao|haha) (?=(?:i|he|she|they|we|it|my)\b)/gi, ', '],
    [/(?<=\b(?:and|but|so) )id(?= (?:love|like|never|rather) )/g, "I'd"],
    [/(?<=^|\b(?:said|thought|things|swore|what|that) )id(?= [a-z])/g, "I'd"],
    [/(?<=\b(?:my|our|your) go) (?=to \w)/gi, '-'],
    [
        /(?<=\bmy (?:late |dead )?(?:mom|mum|dad|mother|father|wife|husband|boyfriend|girlfriend|partner|landlord|grandma|grandpa|grandad|gran|nan|nana))s(?= [a-z\d])(?!\w*ing\b)|(?<=\bmy (?:elderly |little |old |best )?(?:son|daughter|sister|brother|toddler|teenager|baby|dog|cat|neighbou?r|roommate|friend))s(?= (?:room|bedroom|first|last|birthday|wedding|hair|old|new|bedtime|morning|daily|favou?rite|lunchbox|reaction|car|garden|house|bed|overgrown|messy|lawn|yard|kitchen|garage|closet|wardrobe)\b)/g,
        "'s",
    ],
    [/\bill(?= (?:get|be|do|have|go|never|just|start|take|make)\b)/g, "I'll"],
    [/^come (?:and )?(?:try|taste|see|check out) (?=our )/i, ''],
    [
        /\bits(?= (?:where|because|gone|out|all|always|never|still|only|like|me|him|you|in|on|at|for|from|about|time to|gonna|going|getting|now|literally|basically|got|\d+ ?(?:[ap]m|degrees))\b)/gi,
        "it's",
    ],
    [
        /(?<=\b(?:but|now|because|says?|said|thinks?|(?:tells?|told) (?:me|him|her|us|them)) )its(?= [a-z]+(?:[.,!?]|$))/gi,
        "it's",
    ],
    [
        /(?<=\b(?:grandma|grandpa|grandad|nan))s(?= (?:\d+s?|ring|house|recipe|old|last|will|attic|garden|kitchen|watch|secret)\b)/gi,
        "'s",
    ],
    [
        /^(?:[\w ]{1,16} (?:alert|reacts|explains)|restock(?:ed)?|you asked, we \w+|we heard you|back in stock|big news|it'?s here)[:!]+ /i,
        '',
    ],
    [/(?<=^my first [a-z ]{2,24} )(?:next to|compared to|beside)(?= my )/i, 'vs'],
    [/ like i'?m (?:\d\d?|five|ten)(?: years old)?[.!?]*$/i, ''],
    [/\beach others\b/gi, "each other's"],
    [/^(?:help me )?sell my (?![^,.]* for )(?=[^,.]*[^s\W]s(?:[,.]|$))/i, 'I sell '],
    [/^what(?:'?s| is) in (?=my [a-z ]{2,20}\??$)/i, 'things in '],
    [
        /,? (?:and |but )?(?:then )?(?:at|in) the end,? we (?:see|find out|learn) (?:that )?(?=(?:s?he|it|they)\b)/i,
        ', turns out ',
    ],
    [/, reveal (?:that )?(?=(?:s?he|it|they)\b)/i, ', turns out '],
    [/^how 2 /i, 'how to '],
    [/(?<=^pov:? |^when )(?:your|ur)(?= (?:the|an?|at|in|on|not|trying) )/i, "you're"],
    [/^\w+ (?:find|must.have|fave): /i, ''],
    [/\bvs\./gi, 'vs'],
    [
        /^(?:new(?: in| product| arrival| drop| launch| (?:menu )?item)?|just in)(?:[:!]+| -) /i,
        'new ',
    ],
    [/^(?:introducing|presenting|announcing):? (?!.* to (?:my|our|the)\b)/i, ''],
];

/** Writes new words in the case of the text around them, which the reader takes as evidence. */
function inCaseOf(text: string, words: string): string {
    if (text === text.toUpperCase()) return words.toUpperCase();
    return / [a-z]{4}/.test(text) || text === text.toLowerCase()
        ? words
        : words.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

/** "Me: … Also me: …" sets two of the speaker against each other. */
function withoutSpeakers(text: string): string {
    const [, one, when, other] =
        /^me: ?([^:]{1,200}?)[.,]? (?:also )?me([^:]{0,30}): ?(.+)/i.exec(text) ?? [];
    const doing = (words: string): string =>
        /^\*?\w+ing\b/.test(words)
            ? words.replace(/\*/g, '')
            : `saying "${words.replace(/["“”]/g, '')}"`;
    return one && other ? `me ${doing(one)} vs me${when} ${doing(other)}` : text;
}

/** "Expectation: … Reality: …" is a comparison, and "Before: … After: …" a change. */
function withoutSideLabels(text: string): string {
    return text
        .replace(/^expectations?: ?([^:]{1,200}?)[.,;]? (?:vs )?reality: ?/i, '$1 vs ')
        .replace(/^before: ?([^:]{1,200}?)[.,;]? after: ?/i, '$1 → ');
}

/** "I want to film the school run like a heist" and "meet Pip, our robot" stage their subject. */
function withoutStaging(text: string): string {
    return text
        .replace(/^[Mm]eet ([A-Z]\w+)[,:] ((?:the|our|my|an?) [^.,]+)/, '$2, called $1')
        .replace(
            /^(?:i )?(?:want to|wanna) (?:do|film|tell) ((?:my|our|the) [^.,]{1,60}?) (?:like|as if it'?s) (?=an? )/i,
            "$1 but it's ",
        );
}

/** Sets aside what frames an idea: labels, a request for a video, and chatter. */
export function createLabelStripper(labels: Lexicon['labels']): (text: string) => Unlabelled {
    const hints = new Map(entriesOf(labels.hints));
    const bareLabel = new RegExp(`^(${anyOf(labels.bare)}),? (?:that |about |of )?`, 'i');
    const withoutRequest = createRequestStripper(labels);
    const fillers = new RegExp(`(?:,? ${anyOf(labels.fillers)}){1,4}(?=[.!?:…]*$|[,.])`, 'gi');
    const noise = new RegExp(
        ` ?(?:[[(]${anyOf(labels.noise)}[\\])]|[-–—|] ${anyOf(labels.noise)}$)`,
        'gi',
    );

    return (idea) => {
        let text = EXPANSIONS.reduce(
            (current, [pattern, words]) => current.replace(pattern, () => inCaseOf(idea, words)),
            withoutStaging(withoutSideLabels(idea)),
        );
        // One arrow leads from a before to an after. Several are steps.
        const sides = text.split(ARROW);
        let hint: Hint = sides.length === 2 ? 'change' : 'none';
        if (hint === 'change') text = sides.join(' to ');
        for (const pattern of [LABEL, LABEL, bareLabel]) {
            const match = pattern.exec(text);
            const found = hints.get(
                (match?.[1] ?? match?.[2] ?? '').trim().toLowerCase().replace(/ /g, '-'),
            );
            // Whatever opens a title in square brackets is a forum's tag.
            if (!match || !(found || text.startsWith('['))) continue;
            text = text.slice(match[0].length);
            if (hint === 'none') hint = found ?? 'none';
        }
        text = withoutRequest(withoutSpeakers(text)).replace(noise, '').replace(fillers, '');
        return { text: hasLetterOrDigit(text) ? text : idea, hint };
    };
}
