import { hasLetter, hasLetterOrDigit, toAsciiDigits, toSingleLine } from '@/domain/text';

export interface TidyIdea {
    /** The words to read. An idea with none is kept as it was typed. */
    text: string;
    tags: string[];
    emoji: string;
}

const LINK = /https?:\/\/[!-~]+/gi;
// "#1 tip" and "C#" are words, not tags.
const HASHTAG = /(?<![A-Za-z0-9&])(?:#(?=[\d_]*\p{L})[\p{L}\p{M}\d_]+)+#?/gu;
const EMOJI =
    /(?:(?![©®™])\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}])[\u{1f1e6}-\u{1f1ff}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}\ufe0f]*(?:\u200d\p{Extended_Pictographic}[\u{1f3fb}-\u{1f3ff}\ufe0f]*)*/gu;
// Letters, digits and signs in another width or a "fancy font". CJK punctuation keeps its width.
const RESTYLED = /[＃-＇＋－-９＠-Ｚ＿ａ-ｚ\uff66-\uff9f￠-￦\u{1d400}-\u{1d7ff}\ufb00-\ufb06]+/gu;
const WIDE_PUNCTUATION = /[！-～]/g;
const CJK = /[\u3040-\u30ff\u3400-\u9fff]/;

function inPlainCharacters(idea: string): string {
    const narrowed = (text: string): string => text.normalize('NFKC');
    const text = toAsciiDigits(toSingleLine(idea).replace(RESTYLED, narrowed))
        .replace(/\ufe0f?\u20e3/g, '')
        .replace(/(?<=\p{L})[’ʼ´`](?=\p{L})/gu, "'");
    return CJK.test(text) ? text : text.replace(WIDE_PUNCTUATION, narrowed);
}

/** Sets aside what nobody says aloud in any language: links, hashtags and emoji. */
export function tidyIdea(idea: string): TidyIdea {
    const typed = inPlainCharacters(idea);
    const unlinked = typed.replace(LINK, ' ');
    const tags = (unlinked.match(HASHTAG) ?? []).flatMap((run) => run.split('#').filter(Boolean));
    const words = unlinked.replace(EMOJI, ' ');
    const withoutTags = words.replace(HASHTAG, (run, offset: number) => {
        // A tag in mid-sentence ("my #sourdough failed") is one of the sentence's words.
        const around = [words.slice(0, offset), words.slice(offset + run.length)];
        const inSentence = around.every((side) => hasLetter(side.replace(HASHTAG, '')));
        return inSentence ? run.replace(/#/g, ' ') : ' ';
    });
    const text = [withoutTags, tags.join(' ')].find((candidate) => hasLetterOrDigit(candidate));
    return { text: toSingleLine(text ?? typed), tags, emoji: typed.match(EMOJI)?.[0] ?? '' };
}
