import { hasLetter } from '@/domain/text';

import { tagTokens } from '../tagging/tagger';
import { settleCase } from './casing';
import type { Dictionary } from './dictionary';
import { markPhrases } from './phrases';
import { makeToken, type Phrase, type Token, type Word } from './token';

const QUOTATION = /["“][^"“”]{1,120}["”]|(?<!\S)['‘][^'‘’]{2,80}['’](?!\p{L})/u;
const ABBREVIATION = /(?:mrs?|ms|dr|st|ft|approx|ie|eg)\.|(?:[a-z]\.){2,4}|(?<= )\.\d+/u;
/** Takes in "$4.50", "9:30am", "$19/hr", "carry-on" and "shop.com". */
const WORD =
    /(?:[#@]|~(?!\p{L}))?\p{Sc}?[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}%°_\p{Sc}]|[-'/&@](?=[\p{L}\p{N}\p{Sc}])|[.,:–](?<=\d.)(?=\d)|\.(?=(?:com|co|uk|org|net|io)\b))*(?:[+#]+(?!\p{L})|(?<=s)['’](?= ))?/u;
/** In "a $9 a month app", the rate is one word. */
const RATE =
    /(?<=\b(?:an?|the|this|my|our) )\p{Sc}[\d.,]+ (?:an?|per) (?:hour|night|day|week|month|year)(?= \p{L})/u;
const PIECE = new RegExp(
    `${QUOTATION.source}|${RATE.source}|${ABBREVIATION.source}|${WORD.source}|\\S`,
    'giu',
);
const CONTRACTION = /^(?!let's)(.+)('(?:s|m|re|ve|ll|d)|(?<=s)')$/i;

/** A hyphenated word that is not listed is a describing word, if its parts are known. */
function lookUpWhole(low: string, { lookUp }: Dictionary): Word {
    const word = lookUp(low);
    if (/-(?:year|month)-old$/.test(low)) return { ...lookUp('year-old'), singular: low };
    if (word.classes || !/[-/]/.test(low)) return word;

    const parts = low.split(/[-/]/).map(lookUp);
    const isKnown = parts.every((part) => part.classes || part.closed || /\d/.test(part.singular));
    return isKnown ? { ...word, classes: 'an' } : word;
}

function toToken(text: string, dictionary: Dictionary): Token {
    const low = text.toLowerCase();
    if (/^["“'‘].{1,120}["”'’]$/.test(low)) {
        // One verb in scare quotes is still the sentence's verb.
        const quoted = /^.[a-z]+.$/.test(text) ? dictionary.lookUp(low.slice(1, -1)) : undefined;
        return quoted?.verb ? makeToken(text, 'noun', quoted) : makeToken(text, 'quote');
    }
    if (!hasLetter(low) && !/[\p{N}&+]/u.test(low)) return makeToken(text, 'mark');
    if (/\p{Sc}|^\d\d?p$/u.test(low)) return makeToken(text, 'price');
    if (/^[#~]?\d/.test(low) && !/-[a-z]{3}/.test(low)) return makeToken(text, 'num');
    const word = lookUpWhole(low.replace(/['’]$/, ''), dictionary);
    return makeToken(text, word.closed ?? 'noun', word);
}

/** Words and marks with their typos mended, their case settled and their classes tagged. */
export function tokenise(text: string, dictionary: Dictionary): Phrase {
    const tokens: Phrase = [];
    for (const match of text.matchAll(PIECE)) {
        (CONTRACTION.exec(match[0])?.slice(1) ?? [match[0]]).forEach((word, index) => {
            // The lone mark in "my parents' van" does the work of "'s".
            const token = toToken(index > 0 && word === "'" ? "'s" : word, dictionary);
            if (token.low === "'s") token.text = word.toLowerCase();
            const before = text.charAt(match.index - 1);
            token.isGlued = index === 0 ? /[^ ,]/.test(before) : word.startsWith("'");
            tokens.push(token);
        });
    }
    settleCase(tokens, dictionary.acronyms);
    markPhrases(tokens, dictionary);
    tagTokens(tokens);
    return tokens;
}
