import { MONEY, NUMBER } from './amounts';
import { dropEnd, dropStart, phraseOf, slice, type Phrase, type Word } from './phrase';

export interface Clause extends Phrase {
    /** The punctuation that follows it, folded. */
    mark: string;
}

const BREAK = /^[,。!?:;|丨…~—()【】[\]→]$/;
const HAN = /[\u3400-\u9fff]/;
const COMMA: Word = { text: '，', key: ',', tag: '.', cost: 0 };
const COLON: Word = { ...COMMA, text: '：', key: ':' };
const TRAILING_PRICE = new RegExp(`^(?:${NUMBER}.)?${MONEY}(?:起|一.)?(?:$|[, 。!])`);
const JOINS_ACROSS_SPACE = /^(?:vs|pk|还是|对比|和)$/;
/** These open a new clause even where no comma was typed. */
const OPENS_CLAUSE = /^(?:没想到|万万没想到|谁知|殊不知|结果|但是)$/;

/** A space is a comma, unless it only sets off a Latin word or a number. */
function isCommaSpace(before?: Word, after?: Word, following?: Word): boolean {
    if (!before || !after) return true;
    if (JOINS_ACROSS_SPACE.test(before.key) || JOINS_ACROSS_SPACE.test(after.key)) return false;
    if (before.tag === 'm' && !HAN.test(before.key))
        return (
            HAN.test(after.key) &&
            after.tag !== 'q' &&
            (after.key.length > 1 || 'mvobd'.includes(after.tag))
        );
    if (/^[¥$]/.test(after.key)) return true;
    if (!HAN.test(before.key)) return false;
    // Someone who spaces Latin words does so on both sides.
    const isLopsided = after.tag === 'x' && HAN.test(following?.key ?? '');
    return HAN.test(after.key) || isLopsided || (after.tag === 'm' && 'nqxw'.includes(before.tag));
}

export function splitClauses({ words }: Phrase): Clause[] {
    const clauses: Clause[] = [];
    let open: Word[] = [];
    let isQuoted = false;
    const close = (mark: string): void => {
        const phrase = dropEnd(dropStart(phraseOf(open), /^[-.·]$/), /^[-.·]$/);
        const last = clauses.at(-1);
        if (/[^._"]/.test(phrase.tags)) clauses.push({ ...phrase, mark });
        else if (last) last.mark += mark;
        open = [];
    };
    words.forEach((word, index) => {
        const [before, after] = [words[index - 1], words[index + 1]];
        if (word.tag === '"') {
            isQuoted =
                '“《'.includes(word.key) &&
                words.slice(index).some(({ key }) => '”》'.includes(key));
        }
        const isStop = word.key === '.' && before?.tag !== 'm' && before?.key !== 'vs';
        const isBreak =
            word.tag === '_' ? isCommaSpace(before, after, words[index + 2]) : BREAK.test(word.key);
        const isCaptioned =
            word.key === ':' && /^(?:人群|受众|价格|地址)$/.test(phraseOf(open).key);
        if ((isBreak || isStop) && !isQuoted && !isCaptioned) return close(word.key);
        const isTurning =
            OPENS_CLAUSE.test(word.key) &&
            !/[udg]/.test(before?.tag ?? '') &&
            !/^(?:公布|出来|如何)/.test(after?.key ?? '');
        if (isTurning && open.length > 2 && words.length - index > 2) close(',');
        if (
            before?.thing &&
            word.tag === 'm' &&
            !clauses.some((clause) => clause.words.some(({ thing }) => thing)) &&
            TRAILING_PRICE.test(phraseOf(words.slice(index, index + 8)).key)
        )
            close(',');
        open.push(word);
    });
    close('');
    return clauses;
}

export function joinClauses(clauses: Clause[]): Phrase {
    const words: Word[] = [];
    for (const clause of clauses) words.push(...clause.words, clause.mark === ':' ? COLON : COMMA);
    return phraseOf(words);
}

export function mergeClauses(clauses: Clause[]): Clause {
    return { ...joinClauses(clauses), mark: clauses.at(-1)?.mark ?? '' };
}

const TITLE_LENGTH = 26;

/** Cuts an overlong phrase between two words. */
export function toTitle(phrase: Phrase): string {
    if (phrase.text.length <= TITLE_LENGTH) return phrase.text;
    let length = 0;
    const end = phrase.words.findIndex((word) => (length += word.text.length) >= TITLE_LENGTH - 2);
    return `${dropEnd(slice(phrase, 0, Math.max(end, 1)), /^的$/).text}…`;
}
