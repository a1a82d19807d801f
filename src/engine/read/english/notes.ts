import type { Cue } from './lexicon';
import type { Part } from './syntax/parts';
import {
    findCue,
    first,
    hasCue,
    hasTag,
    isCue,
    isNegative,
    isTag,
    isWord,
    last,
    say,
    skip,
    type Phrase,
} from './words/token';

const GENRES: Cue[] = ['tone', 'angle', 'genre', 'subtitle'];
/** What a title adds to be clicked on. */
const TEASER =
    /^(?:and |but )?(?:here'?s (?:what|why|how|the)\b|(?:this is )?what (?:happened|i learn(?:ed|t))$|this is (?:why|how)$|what happens next|start here$|ranked |20\d\d$|let's (?:talk|discuss)(?: about it)?$|how to fix it|what to do instead|(?:do|say|try|use) this(?: instead)?$|the secret (?:you|they|nobody)|you're doing it wrong|you won't believe|(?:don't \w+ |watch this )before|must (?:see|watch)|wait for (?:it|the end(?:ing)?|the last\b.*|the re(?:veal|sult))$|watch (?:till|until|to) the end|it (?:actually )?work(?:s|ed)$|not what you think|gone (?:wrong|right)|step-by-step|(?:explained|ranked|rated|kind of|honestly|seriously|literally|obviously|basically|apparently|really|anyway|finally|sorry|help|thoughts|yes|yeah)$)/i;

/** "Keep it light" and "the honest version" ask for what the style option already decides. */
function isToneNote(phrase: Phrase): boolean {
    if (hasCue(phrase.slice(0, 3), 'aside')) return true;
    if (/^not .* vibes?\b|^nothing too /.test(say(phrase))) return true;
    if (
        /^(?:but )?(?:not(?:hing)? too|(?:don't )?(?:make|keep) it|(?:it )?should (?:feel|sound)) /.test(
            say(phrase),
        ) &&
        hasCue(phrase, 'tone')
    )
        return true;
    if (/^(?:(?:kind|sort) of|kinda|a bit|filmed|shot) like |^in the style of /.test(say(phrase)))
        return true;
    const isMood =
        isWord(last(phrase), 'version', 'tone', 'vibe', 'vibes', 'style', 'please') ||
        isWord(first(phrase), 'kind', 'sort', 'something');
    if (isMood && phrase.length <= 4 && hasCue(phrase, 'tone')) return true;
    const cue = findCue(phrase, 'direction');
    return cue !== null && cue.start <= 1 && !hasTag(phrase.slice(cue.end), 'noun', 'num', 'price');
}

/** What a published title adds about itself: "AMA", "part 2", "winter edition", "[Ana Eats]". */
function isClutter({ tokens, opener, closer }: Part): boolean {
    const words = tokens.filter((token) => token.tag !== 'num');
    if (words.length > 4 || hasCue(words, 'terms') || hasTag(words, 'price')) return false;
    const isSubtitle =
        isWord(opener, '|', '(', '-', '–', '—', ':') &&
        closer.low !== ',' &&
        words.length === tokens.length;
    return (
        opener.low === '[' ||
        (isSubtitle && isWord(last(words), 'challenge', 'update')) ||
        hasCue(words, 'channel') ||
        (isSubtitle && !tokens.some(isNegative) && hasCue(words.slice(-1), ...GENRES)) ||
        tokens.every((token) => isTag(token, 'sub', 'conj')) ||
        (words.length <= 3 &&
            ((isCue(last(words), 'clutter') && !last(words).isPlural) ||
                /^r\/\w/.test(first(words).low))) ||
        (tokens.length === 2 &&
            words.length === 1 &&
            isWord(first(tokens), 'part', 'season', 'vol', 'lesson'))
    );
}

/** What a writer tells the app about making the video: who will appear, what is to hand, what it is for. */
const BACKSTAGE = [
    /\b(?:happy|fine|ok|okay|keen|willing|agreed|mind|want|wants|like|hates?|shy|rather not|won't|can|will)\b.*\b(?:on camera|be(?:ing)? filmed|be(?:ing)? in (?:it$|the video))/,
    /\b(?:is|are|'s|'re)(?: both| all)? (?:up for it|camera.shy|game)$|\bshow (?:my|his|her|their) faces?\b/,
    /^(?:(?:i|we) ?)?(?:have|'ve got|got|already have) (?:\w+ ){0,3}(?:clips|footage|videos|b-roll)(?:$| of | already| from )/,
    /^(?:(?:i|we) )?(?:can't|cannot|can not|won't) (?:show|film) .*\b(?:faces?|kids|patients|clients|inside)\b/,
    /^(?:we|he|she|they|i) (?:could|can|would|will) (?:both |all )?be in it$|(?:'s|'re| is| are) (?:an? )?(?:\w+ )?(?:good|great|decent|terrible|bad) (?:actors?|actress|on camera)$/,
    /^(?:i )?(?:just )?(?:want to|wanna) (?:rant|vent|moan)(?: a (?:bit|little))?$|\bwithout (?:being|sounding) (?:too )?(?:cheesy|salesy|preachy|corny|cringe|braggy|soppy)$/,
    /^(?:there|it|that)\b.* a (?:\w+ )?video(?: in (?:that|it|there)\b.*)?$/,
    /^(?:(?:i|we) )?(?:just |really )?(?:need|want|trying to get|hoping for|to get) (?:to get )?(?:more|some|new) (?:bookings|orders|sales|customers|clients|followers|views|students|sign-?ups|people (?:in|to))\b/,
    /^(?:business|sales|bookings|orders) (?:is|are|has been|have been) (?:\w+ )?(?:slow|down|quiet)\b/,
    /^(?:i'm |i have )?(?:not sure|no idea|idk|dunno|(?:i )?don't know) (?:how to (?:start|end|film|make|do) (?:it|this)|what (?:to (?:say|film|post)|the (?:ending|angle|point)))/,
];
const TONE_GUESS =
    /^(?:I (?:think|thought|reckon|guess) )?(?:(?:it|this|that) )?(?:(?:would|could|might|should|can) (?:be|go)|maybe|probably|either|ideally|(?:not sure|idk|can't decide)(?: if| whether)?|more|a bit|bit|mostly) /;
const LEVEL =
    /^(?:i'm an? |for (?:an? )?)?((?:(?:total|complete|absolute) )?(?:beginner|newbie|novice))s?(?: here| level)?$/;

/** "Could be funny or sweet" has no words but a guess and tones. */
function guessesTone(phrase: Phrase): boolean {
    return (
        TONE_GUESS.test(say(phrase)) &&
        hasCue(phrase, 'tone') &&
        !phrase.some(
            (token) =>
                token.sense?.isListed &&
                !isCue(token, 'tone') &&
                !isWord(token, 'kind', 'sort', 'bit'),
        )
    );
}

/** "Total beginner" says who the video is for. */
export function audienceOf({ tokens }: Part): string | undefined {
    const level = LEVEL.exec(say(tokens).toLowerCase())?.[1];
    return level && `${level}s`;
}

/** A part that is about the video, and says nothing of its subject. */
export function isNote(part: Part): boolean {
    const text = say(skip(part.tokens, (token) => token.tag === 'conj')).toLowerCase();
    return (
        isToneNote(part.tokens) ||
        guessesTone(part.tokens) ||
        isClutter(part) ||
        TEASER.test(say(part.tokens)) ||
        BACKSTAGE.some((note) => note.test(text))
    );
}
