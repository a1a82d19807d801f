import { isNote } from './notes';
import { readClause } from './syntax/clause';
import { splitParts } from './syntax/parts';
import {
    at,
    findCue,
    first,
    hasCue,
    hasWord,
    isTag,
    isVerb,
    isWord,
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
const ENDING_LEADS =
    "it we i the video could should can would will might 'd 'll want like to".split(' ');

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
        ending: withoutNotes(ending),
    };
}

function withoutNotes(ending: Phrase): Phrase {
    const note = splitParts(ending).slice(1).find(isNote);
    return trim(note ? ending.slice(0, ending.indexOf(first(note.tokens))) : ending);
}

/** "…and then at the end I'm asleep" plans a last shot. What happened "at the end" is a story's. */
function splitFinale(tokens: Phrase): Directed {
    const start = tokens.findIndex(
        (token, index) =>
            isWord(token, 'at', 'in') &&
            /^(?:at the end|in the last (?:shot|scene))\b/.test(
                say(tokens.slice(index, index + 4)),
            ),
    );
    let joint = start;
    while (isWord(at(tokens, joint - 1), 'and', 'then', 'maybe', ',', '.')) joint--;
    if (joint === start || joint < 3) return { told: tokens, ending: [] };
    const planned = skip(
        tokens.slice(start),
        (token) => !isWord(token, 'end', 'shot', 'scene'),
    ).slice(1);
    const [actor, verb, ...others] = withoutNotes(until(planned, (token) => token.low === '.'));
    const isPlan =
        actor &&
        verb &&
        isWord(actor, 'i', 'we') &&
        (isWord(verb, "'m", "'re", 'am', 'are') || verb.verb?.form === 'base');
    if (!isPlan) return { told: tokens, ending: [] };
    const doing = verb.tag === 'be' ? [] : [{ ...verb, text: verb.verb?.ing ?? verb.text }];
    return {
        told: [...tokens.slice(0, joint), ...skip(planned, (token) => token.low !== '.')],
        ending: [actor, ...doing, ...others],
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
    const cued = splitEnding(tokens);
    const closed = cued.ending.length > 0 ? cued : splitFinale(tokens);
    // In "when you sit down and need to start again", the wish is the viewer's.
    const isOwn = !isWord(first(tokens), 'when', 'you', 'if', 'he', 'she', 'they');
    const { told, ending } = isOwn ? splitWish(closed.told) : closed;
    return { told, ending: closed.ending.length > 0 ? closed.ending : ending };
}
