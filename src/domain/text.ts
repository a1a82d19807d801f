import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as a person counts them: a family emoji or a letter with its marks is one. */
export function countCharacters(text: string): number {
    return countGraphemes(text);
}

/** As many whole characters as fit. It stops there, so it is quick on a text of any size. */
export function longestStart(
    text: string,
    fits: (start: string, characters: number) => boolean,
): string {
    let kept = '';
    let characters = 0;
    for (const character of splitGraphemes(text)) {
        if (!fits(kept + character, ++characters)) break;
        kept += character;
    }
    return kept;
}

export function firstCharacters(text: string, limit: number): string {
    return longestStart(text, (_, characters) => characters <= limit);
}

export function exceedsCharacters(text: string, limit: number): boolean {
    return text.length > limit && firstCharacters(text, limit).length < text.length;
}

// Joiners (U+200C, U+200D) stay: emoji, Arabic and Hindi need them.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\p{Cs}]/gu;

/** One line in NFC with single spaces, free of the invisible marks that pasting brings along. */
export function toSingleLine(text: string): string {
    return text
        .replace(INVISIBLE, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize('NFC');
}

/** True when nothing in the text would show on screen. */
export function looksEmpty(text: string): boolean {
    return !/[^\s\p{Cc}\p{Cf}\p{Cs}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u.test(text);
}

// A phone bundle spells out each `\p{L}` in about 5 kB, so the plain tests share this one.
const LETTER = /\p{L}/u;

export function hasLetter(text: string): boolean {
    return LETTER.test(text);
}

export function hasLetterOrDigit(text: string): boolean {
    return /\d/.test(text) || hasLetter(text);
}

/** For comparing without case or width. The round trip through capitals also equates ß with ss. */
export function foldCase(text: string): string {
    return text.normalize('NFKC').replace(/İ/g, 'I').toUpperCase().toLowerCase();
}

/** Rewrites the digits of any script as 0–9. */
export function toAsciiDigits(text: string): string {
    return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => {
        // Unicode lays every script's digits out in runs of ten that start at zero.
        const code = digit.codePointAt(0) ?? 0;
        let zero = code;
        while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero--;
        return String((code - zero) % 10);
    });
}
