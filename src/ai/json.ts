import { parseJson } from '@/domain/json';

function outermost(text: string, open: string, close: string): string {
    const start = text.indexOf(open);
    return start < 0 ? '' : text.slice(start, text.lastIndexOf(close) + close.length);
}

function withoutThinking(text: string): string {
    // Some servers leave out the opening tag. A draft inside the block is never the answer.
    const end = /<\/think(ing)?>/i.exec(text);
    if (end) return text.slice(end.index + end[0].length);
    return /^\s*<think(ing)?>/i.test(text) ? '' : text;
}

/** The JSON in a model's text, which may follow its thinking or sit in prose or a code fence. */
export function findJson(text: string): unknown {
    const answer = withoutThinking(text);
    return (
        parseJson(text) ??
        parseJson(outermost(answer, '{', '}')) ??
        parseJson(outermost(outermost(answer, '```', '```'), '{', '}'))
    );
}
