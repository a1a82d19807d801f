import { toSingleLine } from '@/domain/text';

/** Marks count only in pairs, and weak ones only at a word's edge: 2*3*4 and @a_b_ stay whole. */
const INLINE_MARKS = [
    /\*\*(?![\s*])(.*?[^\s*])\*\*/g,
    /(?<![\w*])\*(?![\s*])(.*?[^\s*])\*(?![\w*])/g,
    /(?<![\p{L}\p{M}\p{N}_@#])_{1,3}(?![\s_])(.*?[^\s_])_{1,3}(?![\p{L}\p{N}_])/gu,
    /~~(?![\s~])(.*?[^\s~])~~/g,
    /`+([^`]+)`+/g,
    /\[([^[\]]+)\]\(https?:[^\s)]*\)/g,
];
const HEADING_OR_QUOTE = /^(#{1,6}|>) /;
const BULLET = /^[-*+•] (\[[ x]\] )?/;

function withoutMarks(line: string): string {
    return INLINE_MARKS.reduce(
        (text, mark) => text.replace(mark, '$1'),
        toSingleLine(line).replace(HEADING_OR_QUOTE, ''),
    );
}

/** A model's text as one line, without the Markdown that nobody says aloud. */
export function plainLine(text: string): string {
    return withoutMarks(text).replace(BULLET, '');
}

/** The same for a caption, which keeps its lines and its bullets. */
export function plainLines(text: string): string {
    return text
        .split(/\r\n?|\n/)
        .map(withoutMarks)
        .join('\n')
        .trim();
}
