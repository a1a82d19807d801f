import { anyOf, wordsOf, type Lexicon } from './lexicon';

const LONGEST_REQUEST = 24;
const WANT = String.raw`(?:(?:i|we) )?(?:just |really |kinda |kind of |basically )?(?:want to|wanted to|wanna|would like to|(?:i|we)'?d (?:like|love) to)`;

/** What is said to the app before the idea starts. */
const PREAMBLES = [
    /^(?:i'?m |i have )?(?:not sure|idk|dunno|no idea|(?:i )?don'?t know) (?:(?:if|whether) (?:this|it)\b[^.,]{1,40}?|how to \w+ (?:this|it)(?: \w+)?),? but /i,
    /^(?:i'?m )?(?:not (?:really )?sure|idk|dunno) what (?:i want|to \w+),? (?:but )?(?:maybe )?(?:just )?/i,
    /^(?:i'?m |i )?(?:not (?:really )?sure|idk|dunno|no idea|don'?t (?:really )?know)(?: really| yet| (?:what|where) (?:this|it) (?:is|would be|could be|is going|goes)(?: yet| exactly)?)?,? but (?:maybe )?/i,
    /^(?:idk|dunno),? (?:maybe )?(?:something (?:about|on) (?:how (?=my))?)?(?=\w)(?!(?:how|why|what|if|whether|who|where)\b)/i,
    /^(?:i'?ve )?been thinking (?:a lot )?about (?:how (?=we|i|people|every|nobody|my))?/i,
    /^(?:this (?:might|may) (?:be|sound) \w+|sorry if [^.,]{1,30}?|(?:random|weird|silly) (?:idea|one)),? but /i,
    /^(?:(?:can you |please )?help (?:me |us )?)?sell (?=(?:my|our) )/i,
    /^(?:my|the) (?:video )?(?:idea|plan|concept|premise|joke) (?:is|was|would be)(?: that| basically| kind of| sort of| kinda|[:,])* /i,
    /^(?:(?:i'?m |i was )?thinking(?:(?: of)?(?= an? )| (?:i|we) could (?:do|film|show))|(?:what|how) about|(?:soft|hard) sell for|let'?s talk about) /i,
    new RegExp(
        `^(?:${WANT}|(?:can|could) (?:you|u|we)(?: maybe| please| just)?|please|let's|(?:it )?(?:[cw]ould|might) be \\w+ to)? ?(?:do|make|write|try)(?: me)? (?:(?:an? \\w+ )?one|(?:the|that|an?) (?:thing|bit)) (?:about|on|where|for) (?:how (?=nobody|every|my))?`,
        'i',
    ),
    new RegExp(
        `^${WANT} (?:say(?= thank)|(?:talk|rant|vent|chat|moan) about|(?:tell|remind) (?:people|everyone|customers)(?: that| about|(?= (?:we|i|my|our|how|why)\\b))) `,
        'i',
    ),
    new RegExp(
        `^(?:${WANT}|i need to) (?:film|vlog|show|document|record|share|explain) (?=(?:my|our|an?|the|how|what|why)\\b)`,
        'i',
    ),
];

/** What is said to the app after it, with no mark to set it apart. */
const AFTERWORDS = [
    /[,.] (?:(?:can|could) (?:you|u) |please )?(?:turn|make) (?:that|this|it) into an? (?:video|short|reel|tiktok|script|skit)\b[^.,]*/i,
    /(?<=\b(?:something|video|post|script|ad|content)) for (?:(?:my|our) )?(?:insta(?:gram)?|tiktok|youtube|facebook|socials)\b/i,
    /(?<=\S \S+ \S+),? (?:and|but|so) (?:(?:i|we) )?(?:need|want) (?:something that|an? (?:video|ad|reel|script|promo)|more (?:orders|sales|customers|clients|bookings)|to (?:promote|advertise|show a \w+ day))\b[^.,]*/i,
    /,? (?:and|but) (?:i (?:honestly |really )?(?:don'?t (?:really )?(?:do much|know (?:what to (?:say|film|post)|how to (?:film|make it|start)))|feel like there'?s a video)|idk (?:what|how))\b[^.,]*/i,
    /,? (?:and|but|so) (?:i (?:don'?t )?want (?:it to (?:sound|feel|look|be)|to (?:sound|come across)|to mention (?:that|it)$)|the ending (?:is|should be) (?:really |very |so )?(?:sweet|sad|happy|wholesome|funny))[^.,]*/i,
    /,? (?:but )?(?:without (?:it )?(?:sounding|coming across|bragging|showing off)|(?<=but )make it|keep it (?:under|to) \d+ ?s(?:ec\w*)?|(?:or )?something (?:like that|along those lines)|if that makes sense|(?<=but )in an? \w+ way$)\b[^.,]*/i,
    /,? (?:and|but|so) (?:(?:i|we) ?)?(?:really |just |kinda )?(?:want(?:ed)? to|wanna|(?:'?d|would) (?:love|like) to|thought (?:i|we) could|could|should) (?:do|make|film|post) (?:something|a (?:video|reel|tiktok|bit|skit)|content)(?: \w+)? (?:with|about|on|for|from|out of|around) (?:that|it|this|him|her|them)\b[^.,]*/i,
    /,? (?:and|but|so) (?:i (?:feel like|think|reckon|thought) )?(?:there'?s (?:got to be |gotta be )?(?:something (?:there|in (?:that|it))|a video)|(?:it|that|this) (?:[cw]ould|might) (?:make|be) (?:a (?:\w+ )?(?:video|reel|tiktok|skit)|(?:funny|cute|sweet|fun)(?=$|[.,]| or | to film)))[^.,]*/i,
    /, (?:in )?(?:simple|plain|easy) (?:words|language)\b[^.,]*/i,
    /(?<!\bsays?|\bsaying),? please[.!]*$|(?<=[,.?!]) thank(?:s| you)[.!]*$/i,
];
/** In "I'm a vet and I want to explain why…", the idea comes second. */
const INTRODUCED = new RegExp(
    `^((?:i'?m|i am|we'?re|we are) an? [^.,]{1,40}?)(?: and|,) ${WANT} (?:explain|show|share|talk about) ((?:how|why|what) (?!it)[^.,]+)`,
    'i',
);
/** After "a video where…", these say only that the video is about what follows. */
const TELLING =
    /^(?:(?:i|we) )?(?:just )?(?:(?:talk|rant|chat)s? about|(?:explain|show|share|promote)s?(?: off)?(?= (?:how|why|what|my|our|all|every|the)\b)) /i;
const OBSERVATION =
    /^how (?=(?:everyone|everybody|nobody|people|my|every|i (?:always|never|still|can'?t|go|end up|say|forget|feel|keep \w+ing))\b)/i;

/** Sets aside the words that ask for a video, and leaves what it is to be about. */
export function createRequestStripper(labels: Lexicon['labels']): (text: string) => string {
    const request = new Set(wordsOf(`${labels.request} ${labels.tones}`));
    const media = new Set(wordsOf(labels.media));
    const tones = new Set(wordsOf(labels.tones));
    const about = new Set(wordsOf(labels.about));
    const openers = new RegExp(
        `^(?:${anyOf(labels.openers)}(?:[,!.…]+ | (?=(?:i|my|we|our|the|an?|this|so|basically|guys|hear|can|could|do one)\\b))){1,6}`,
        'i',
    );
    const pitch = new RegExp(
        `^(?:(?:i|we) (?:want|need) to |help me |please )?${anyOf(labels.pitch)} (?:that |about )?(?=(?:my|our|the|how|why|what|we)\\b)`,
        'i',
    );

    /** "Can you make a quick video about…" names a medium, and then turns to its subject. */
    function afterMedium(text: string): string {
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
        return start > 0 ? subject.replace(TELLING, '').replace(OBSERVATION, '') : text;
    }

    const without = (patterns: RegExp[], text: string): string =>
        patterns.reduce((kept, pattern) => kept.replace(pattern, ''), text);

    return (typed) => {
        const text = without([openers, ...PREAMBLES, ...AFTERWORDS], typed)
            .replace(INTRODUCED, '$2. $1')
            .replace(
                / and (?:i )?(?:want to|wanna) (?:show|film|share)(?= (?:the|my|how|what)\b)/i,
                '.',
            );
        return without([openers, pitch], afterMedium(text));
    };
}
