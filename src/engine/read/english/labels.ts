import { anyOf, entriesOf, wordsOf, type Hint, type Lexicon } from './lexicon';

export interface Unlabelled {
    text: string;
    hint: Hint;
}

const LABEL = /^(?:[[(]([^\])]{1,24})[\])]:?|([^:]{1,24}?)(?::| [-–—|] ))\s*/;
const ARROW = / ?(?:→|[-=]{1,2}>) ?/;
const LONGEST_REQUEST = 24;

/** Short forms and habits of typing, with the words that they stand for. */
const EXPANSIONS: [RegExp, string][] = [
    [/^tifu\W+(?:and |when i |i )/i, 'I '],
    [/^tifu\W+(?:by )?(?=(?:not |\w+ly )?\w+ing\b)/i, 'I messed up by '],
    [/^tifu ?[:,.-]+ ?/i, 'storytime: '],
    [/^tifu\b/i, 'I messed up'],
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
    [
        /,? (?:and|but|so) (?:(?:i|we) )?(?:need|want) (?:something that|an? (?:video|ad|reel|script|promo)|more (?:orders|sales|customers|clients|bookings)|to (?:promote|advertise|show a \w+ day))\b[^.,]*/i,
        '',
    ],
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
        /^(?:i|we)(?: want to| wanna| need to|'?d like to) (?:film|vlog|show|document|record|share) (?=(?:my|our|an?|the|how|what)\b)/i,
        '',
    ],
    [
        /,? (?:and|but) (?:i (?:honestly |really )?(?:don'?t (?:really )?(?:do much|know (?:what to (?:say|film|post)|how to (?:film|make it|start)))|feel like there'?s a video)|idk (?:what|how))\b[^.,]*/i,
        '',
    ],
    [
        /^(?:(?:i )?(?:want to|wanna)|i'?d (?:like|love) to) (?:(?:do|make) one (?:where|about|on)|(?:talk|rant|vent|chat|moan) about) /i,
        '',
    ],
    [/ and (?:i )?(?:want to|wanna) (?:show|film|share)(?= (?:the|my|how|what)\b)/i, '.'],
    [
        /,? (?:and|but|so) (?:i (?:don'?t )?want (?:it to (?:sound|feel|look|be)|to mention (?:that|it)$)|the ending (?:is|should be) (?:really |very |so )?(?:sweet|sad|happy|wholesome|funny))[^.,]*/i,
        '',
    ],
    [
        /(?<=\b(?:but|now|because|says?|said|thinks?|(?:tells?|told) (?:me|him|her|us|them)) )its(?= [a-z]+(?:[.,!?]|$))/gi,
        "it's",
    ],
    [
        /(?<=\b(?:grandma|grandpa|grandad|nan))s(?= (?:\d+s?|ring|house|recipe|old|last|will|attic|garden|kitchen|watch|secret)\b)/gi,
        "'s",
    ],
    [/^(?:restock(?:ed)?|back in stock|big news|it'?s here)[:!]+ /i, ''],
    [/(?<=^my first [a-z ]{2,24} )(?:next to|compared to|beside)(?= my )/i, 'vs'],
    [/ like i'?m (?:\d\d?|five|ten)(?: years old)?[.!?]*$/i, ''],
    [
        /^(?:i'?m )?(?:not sure|idk|i don'?t know) (?:if|whether) (?:this|it)\b[^.,]{1,40}?,? but /i,
        '',
    ],
    [/^(?:(?:i'?m |i was )?thinking of(?= an? )|(?:soft|hard) sell for) /i, ''],
    [
        /^(?:(?:can|could) (?:you|u|we) |please |let's )?(?:do|make|write)(?: me)? one (?=about|on|where|for)/i,
        'make a video ',
    ],
    [/\beach others\b/gi, "each other's"],
    [/^how 2 /i, 'how to '],
    [/(?<=^pov:? |^when )(?:your|ur)(?= (?:the|an?|at|in|on|not|trying) )/i, "you're"],
    [/^\w+ (?:find|must.have|fave): /i, ''],
    [/\bvs\./gi, 'vs'],
    [/(?<!\bsays?|\bsaying),? please[.!]*$/i, ''],
    [
        /^(?:new(?: in| product| arrival| drop| launch| (?:menu )?item)?|just in)(?:[:!]+| -) /i,
        'new ',
    ],
    [/(?<=[,.?!]) thank(?:s| you)[.!]*$/i, ''],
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

/** "I want to film the school run like a heist" recasts one thing as another. */
function withoutStaging(text: string): string {
    return text.replace(
        /^(?:i )?(?:want to|wanna) (?:do|film|tell) ((?:my|our|the) [^.,]{1,60}?) (?:like|as if it'?s) (?=an? )/i,
        "$1 but it's ",
    );
}

/** Sets aside what frames an idea: labels, a request for a video, and chatter. */
export function createLabelStripper(labels: Lexicon['labels']): (text: string) => Unlabelled {
    const hints = new Map(entriesOf(labels.hints));
    const request = new Set(wordsOf(`${labels.request} ${labels.tones}`));
    const media = new Set(wordsOf(labels.media));
    const tones = new Set(wordsOf(labels.tones));
    const about = new Set(wordsOf(labels.about));
    const bareLabel = new RegExp(`^(${anyOf(labels.bare)}),? (?:that |about |of )?`, 'i');
    const openers = new RegExp(
        `^(?:${anyOf(labels.openers)}(?:[,!] | (?=(?:i|my|we|our|the|an?|this|so|basically|guys)\\b))){1,6}`,
        'i',
    );
    const pitch = new RegExp(
        `^(?:(?:i|we) (?:want|need) to |help me |please )?${anyOf(labels.pitch)} (?:that |about )?(?=(?:my|our|the|how|why|what|we)\\b)`,
        'i',
    );
    const fillers = new RegExp(`(?:,? ${anyOf(labels.fillers)}){1,4}(?=[.!?]*$|[,.])`, 'gi');
    const noise = new RegExp(
        ` ?(?:[[(]${anyOf(labels.noise)}[\\])]|[-–—|] ${anyOf(labels.noise)}$)`,
        'gi',
    );

    /** "Can you make a quick video about…" names a medium, and then turns to its subject. */
    function withoutRequest(text: string): string {
        const words = text.split(' ');
        let namesMedium = false;
        let start = 0;
        for (const [index, word] of words.slice(0, LONGEST_REQUEST).entries()) {
            const low = word.toLowerCase().replace(/[,:]$/, '');
            if (namesMedium && about.has(low))
                start = index + (low.endsWith('ing') && /^(?:review|compar)/.test(low) ? 0 : 1);
            else if (!request.has(low) && !media.has(low) && !/^\d+(?:s|-second)?$/.test(low))
                break;
            namesMedium = media.has(low) || (namesMedium && tones.has(low));
            if (namesMedium && word.endsWith(':')) start = index + 1;
        }
        // The question mark was the request's. A question of the idea's own shows in its word order.
        const subject = words.slice(start).join(' ').replace('?', '.');
        return start > 0
            ? subject.replace(
                  /^how (?=(?:everyone|everybody|nobody|people|my|every|i (?:always|never|still|can'?t|go|end up|say|forget|feel|keep \w+ing))\b)/i,
                  '',
              )
            : text;
    }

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
            if (!match || !found) continue;
            text = text.slice(match[0].length);
            if (hint === 'none') hint = found;
        }
        text = withoutRequest(withoutSpeakers(text))
            .replace(openers, '')
            .replace(pitch, '')
            .replace(noise, '')
            .replace(fillers, '');
        return { text: /[\p{L}\d]/u.test(text) ? text : idea, hint };
    };
}
