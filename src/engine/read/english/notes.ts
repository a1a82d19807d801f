import type { Cue } from './lexicon';
import { readClause } from './syntax/clause';
import type { Part } from './syntax/parts';
import {
    at,
    findCue,
    first,
    hasCue,
    hasTag,
    hasWord,
    isCue,
    isNegative,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    trim,
    until,
    type Phrase,
} from './words/token';

/** An idea without what its writer says to the app. */
interface Directed {
    told: Phrase;
    /** What the last shot should show, or empty. */
    ending: Phrase;
}

/** A wish shows itself within this many words. */
const LONGEST_OPENING = 9;
const GENRES: Cue[] = ['tone', 'angle', 'genre', 'subtitle'];
const ENDING_LEADS =
    "it we i the video could should can would will might 'd 'll want like to".split(' ');
/** What a title adds to be clicked on. */
const TEASER =
    /^(?:and |but )?(?:here'?s (?:what|why|how|the)\b|(?:this is )?what (?:happened|i learn(?:ed|t))$|this is (?:why|how)$|what happens next|start here$|ranked |20\d\d$|let's (?:talk|discuss)(?: about it)?$|how to fix it|what to do instead|(?:do|say|try|use) this(?: instead)?$|the secret (?:you|they|nobody)|you're doing it wrong|you won't believe|(?:don't \w+ |watch this )before|must (?:see|watch)|wait for|watch (?:till|until|to) the end|it (?:actually )?work(?:s|ed)$|not what you think|gone (?:wrong|right)|step-by-step|(?:explained|ranked|rated|kind of|honestly|seriously|literally|obviously|basically|apparently|really|anyway|finally|sorry|help|thoughts|yes|yeah)$)/i;

/** "…and maybe it could end with me asleep" is for the camera, not the script. */
function splitEnding(tokens: Phrase): Directed {
    const cue = findCue(tokens, 'ending');
    let end = cue?.start ?? 0;
    while (at(tokens, end - 1).tag === 'adv' || isWord(at(tokens, end - 1), ...ENDING_LEADS)) end--;
    if (!cue || !(isTag(at(tokens, end - 1), 'mark', 'conj') || at(tokens, end).low === 'maybe'))
        return { told: tokens, ending: [] };
    const ending = until(tokens.slice(cue.end), (token) => token.low === '.');
    return {
        told: [...trim(tokens.slice(0, end)), ...tokens.slice(cue.end + ending.length)],
        ending: trim(ending),
    };
}

/** "I want to show…", "would love it to…", "need a video for…", "can you keep it…". */
function isWish(phrase: Phrase): boolean {
    const words = skip(
        phrase,
        (token) => token.tag === 'adv' || isWord(token, 'i', 'we', "'d", 'id', 'would', "don't"),
    );
    if (/^(?:can|could) you (?:make|keep|write|do|add)\b/.test(say(words.slice(0, 3)))) return true;
    if (isWord(first(words), 'make', 'keep') && at(words, 1).low === 'it')
        return hasCue(words, 'tone');
    if (
        !isWord(first(words), 'want', 'wanna', 'need', 'hoping') &&
        !hasWord(phrase.slice(0, 2), 'would', "'d", 'id')
    )
        return false;
    const wish = skip(words.slice(1), (token) => token.tag === 'to');
    return (
        first(wish).cues.filming !== undefined ||
        /^(?:(?:do|tell|make|keep) it (?:like|as|feel|look)|it to|an? (?:vid|video|reel|script|hook|ad))\b/.test(
            say(wish.slice(0, 3)),
        )
    );
}

/** The picture that a wish closes on: "…the mess first and then her face". */
function endingOf(wish: Phrase): Phrase {
    const cue = wish.findLastIndex((token) => isWord(token, 'then', 'end', 'finish'));
    const picture = skip(wish.slice(cue + 1), (token) => isWord(token, 'on', 'with')).filter(
        (token, index, words) => token.tag !== 'be' || !isVerb(at(words, index + 1), 'ing'),
    );
    const isPicture = cue >= 0 && isTag(first(picture), 'det', 'poss') && !readClause(picture);
    return isPicture ? picture : [];
}

function splitWish(tokens: Phrase): Directed {
    const joint = tokens.findIndex(
        (token, index) =>
            index > 1 &&
            (isTag(token, 'mark', 'conj') || token.low === 'so') &&
            isWish(tokens.slice(index + 1, index + LONGEST_OPENING)),
    );
    if (joint < 0) return { told: tokens, ending: [] };
    const wish = until(tokens.slice(joint + 1), (token) => token.tag === 'mark');
    return {
        told: [...tokens.slice(0, joint), ...tokens.slice(joint + 1 + wish.length)],
        ending: endingOf(wish),
    };
}

export function splitDirections(tokens: Phrase): Directed {
    const closed = splitEnding(tokens);
    // In "when you sit down and need to start again", the wish is the viewer's.
    const isOwn = !isWord(first(tokens), 'when', 'you', 'if', 'he', 'she', 'they');
    const { told, ending } = isOwn ? splitWish(closed.told) : closed;
    return { told, ending: closed.ending.length > 0 ? closed.ending : ending };
}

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

/** A part that is about the video, and says nothing of its subject. */
export function isNote(part: Part): boolean {
    return isToneNote(part.tokens) || isClutter(part) || TEASER.test(say(part.tokens));
}
