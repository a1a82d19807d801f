import { at, capitalise, isWord, type Phrase, type Token } from './token';

/** Title Case lets a few words stay small. */
const TITLE_CASE_SHARE = 0.76;

function isKnown(token: Token): boolean {
    return token.classes !== '' || token.closed !== undefined;
}

function hasCapital(token: Token): boolean {
    return token.text !== token.low && token.low !== 'i' && token.tag !== 'quote';
}

function isShouted(token: Token): boolean {
    return hasCapital(token) && token.text === token.text.toUpperCase();
}

function isTitleCase(tokens: Phrase): boolean {
    const words = tokens.filter((token) => token.classes !== '');
    return words.filter(hasCapital).length >= words.length * TITLE_CASE_SHARE;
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
    if (isShouted(token)) return token.text.length === 1 && !token.closed;
    const next = isWord(after, '&', "'s") ? at(tokens, index + 2) : after;
    const goesOn = hasCapital(next) && !next.closed && !isShouted(next);
    if (token.closed)
        return token.low === 'the' && goesOn && !inTitle && !opensSentence(tokens, index);
    if (inTitle)
        return (
            (before.text === 'at' && goesOn) ||
            (before.isName && at(tokens, index - 2).text === 'at')
        );
    if (opensSentence(tokens, index))
        return (
            goesOn && isKnown(next) && token.verb?.form !== 'ing' && !token.classes.startsWith('v')
        );
    return (
        goesOn ||
        before.isName ||
        before.closed === 'prep' ||
        isWord(after, "'s") ||
        before.sense?.cast !== undefined
    );
}

/** Puts everyday words in lower case however they were typed, and marks the rest as names. */
export function settleCase(tokens: Phrase): void {
    const inTitle = isTitleCase(tokens);
    const inCapitals = tokens.every((token) => token.text === token.text.toUpperCase());
    tokens.forEach((token, index) => {
        if (!hasCapital(token)) return;
        if (token.tag === 'num' || token.tag === 'price') {
            if (inCapitals || /[ap]m$/.test(token.low)) token.text = token.low;
        } else if (isKnown(token)) {
            token.isName = isPartOfName(tokens, index, inTitle);
            if (!token.isName) token.text = token.low;
        } else {
            token.isName = true;
            if (inCapitals && /^(?=.*[aeiouy])\D{4}/.test(token.low))
                token.text = capitalise(token.low);
        }
    });
}
