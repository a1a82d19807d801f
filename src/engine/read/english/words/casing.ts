import { at, capitalise, isWord, type Phrase, type Token } from './token';

/** Title Case lets a few words stay small. */
const TITLE_CASE_SHARE = 0.76;
const LONG_TITLE_SHARE = 0.62;
const MOST_NAME_WORDS = 5;

function isKnown(token: Token): boolean {
    return token.classes !== '' || token.closed !== undefined;
}

function hasCapital(token: Token): boolean {
    return token.text !== token.low && !isWord(token, 'i', "'s") && token.tag !== 'quote';
}

function isShouted(token: Token): boolean {
    return hasCapital(token) && token.text === token.text.toUpperCase();
}

function isTitleCase(tokens: Phrase): boolean {
    const words = tokens.filter((token) => token.classes !== '');
    const capitals = words.filter(hasCapital).length;
    // Only a title gives capitals to small words such as "With" and "Me".
    const small = tokens.filter(
        (token, index) => token.closed && hasCapital(token) && !opensSentence(tokens, index),
    );
    return (
        small.length > 2 ||
        capitals >=
            words.length * (capitals > MOST_NAME_WORDS ? LONG_TITLE_SHARE : TITLE_CASE_SHARE)
    );
}

function opensSentence(tokens: Phrase, index: number): boolean {
    const before = at(tokens, index - 1);
    return before.tag === 'edge' || (before.tag === 'mark' && before.low !== ',');
}

/** Whether an everyday word's capital makes it part of a name, as in "at Hill Bakery". */
function isPartOfName(tokens: Phrase, index: number, inTitle: boolean): boolean {
    const [before, token, after] = [
        at(tokens, index - 1),
        at(tokens, index),
        at(tokens, index + 1),
    ];
    const isInSentence = !inTitle && !opensSentence(tokens, index);
    if (isShouted(token))
        return (
            token.text.length === 1 &&
            (!token.closed || (isInSentence && !isShouted(after) && before.tag !== 'mark'))
        );
    const next = isWord(after, '&', "'s") ? at(tokens, index + 2) : after;
    const goesOn = hasCapital(next) && !next.closed && !isShouted(next);
    const followsName = (isWord(before, '&', "'s") ? at(tokens, index - 2) : before).isName;
    if (token.closed) return isInSentence && (goesOn || followsName);
    if (isWord(token, 'mount', 'lake', 'saint')) return goesOn && !isKnown(next);
    if (inTitle)
        return (
            (before.text === 'at' && goesOn && !next.sense?.cast && !token.sense?.cast) ||
            (followsName && at(tokens, index - 2).text === 'at')
        );
    if (!isInSentence)
        return (
            goesOn &&
            isKnown(next) &&
            token.verb?.form !== 'ing' &&
            !token.classes.startsWith('v') &&
            !isWord(token, 'best', 'new', 'easy')
        );
    return (
        goesOn ||
        followsName ||
        before.closed === 'prep' ||
        (before.low === 'the' && at(tokens, index - 2).closed === 'prep') ||
        (before.closed === 'to' &&
            (!token.verb || ['go', 'answer'].includes(at(tokens, index - 2).verb?.base ?? ''))) ||
        isWord(after, "'s") ||
        isWord(before, 'called', 'named') ||
        before.sense?.cast !== undefined
    );
}

/** Puts everyday words in lower case however they were typed, and marks the rest as names. */
export function settleCase(tokens: Phrase, acronyms: Set<string>): void {
    const inTitle = isTitleCase(tokens);
    const inCapitals = tokens.every(
        (token) => token.low === "'s" || token.text === token.text.toUpperCase(),
    );
    tokens.forEach((token, index) => {
        if (!hasCapital(token)) return;
        if (token.tag === 'num' || token.tag === 'price') {
            if (inCapitals || /[ap]m$| /.test(token.low)) token.text = token.low;
        } else if (isKnown(token)) {
            token.isName =
                (!inCapitals && acronyms.has(token.text)) ||
                (isShouted(token) && at(tokens, index - 1).low === 'code' && !token.closed) ||
                isPartOfName(tokens, index, inTitle);
            if (!token.isName) token.text = token.low;
        } else {
            token.isName = true;
            if (inCapitals && /^(?=.*[aeiouy])\D{4}/.test(token.low))
                token.text = capitalise(token.low);
        }
    });
}
