import type { Clause } from './clauses';
import { factKind } from './facts';
import { dropStart, opensWith, phraseOf, type Phrase, type Word } from './phrase';

const ORDINAL = /^(?:\d\.|\d、|[①-⑩]|第[一二三四五六七八九\d][步招点个条]?是?)$/;
const SEQUENCE = /^(?:首先|先|再|然后|接着|其次|最后|每天就是)$/;
const TAKINGS = /^(?:今天|一共|总共)?(?:收入|营业额|流水|净赚|[赚挣卖]了)\d/;
const DIGITS = '零一二三四五六七八九';

/** A count below 100, in digits or Chinese numerals. */
export function toCount(key: string): number | null {
    const digit = (char = ''): number => DIGITS.indexOf(char.replace('两', '二'));
    const tens = /^(.?)十(.?)$/.exec(key);
    const spelt = tens
        ? (digit(tens[1]) || 1) * 10 + digit(tens[2])
        : key.length === 1 && digit(key);
    const count = /^\d+$/.test(key) ? Number(key) : spelt;
    return count && count > 1 && count < 100 ? count : null;
}

function splitEnumeration(clause: Phrase): Phrase[] {
    const parts: Word[][] = [[]];
    const lastComma = clause.words.map((word) => word.key).lastIndexOf('、');
    clause.words.forEach((word, index) => {
        const isLastAnd = word.tag === 'j' && lastComma >= 0 && index > lastComma + 1;
        if (word.key === '、' || isLastAnd) parts.push([]);
        else parts.at(-1)?.push(word);
    });
    return parts.map(phraseOf);
}

/** 不掉色、能机洗 is two points, but 有红色、蓝色 is one. */
export function sellingPoints(clause: Phrase): Phrase[] {
    const parts = splitEnumeration(clause).filter(({ key }) => key);
    const isOne =
        /^(?:[有送含配分]|适合|可以?选)/.test(clause.key) ||
        !parts.slice(1).some(({ tags }) => /[bvog]/.test(tags));
    return isOne ? [clause] : parts;
}

interface Listed {
    items: Phrase[];
    /** The clauses that are not items. */
    others: Clause[];
    isSequence: boolean;
}

/** The steps or points among the clauses that follow `lead`. */
export function takeItems(lead: Clause, after: Clause[], count: number | null): Listed {
    const isNumbered = (clause: Clause): boolean => opensWith(clause, ORDINAL);
    const isStep = (clause: Clause): boolean => opensWith(clause, SEQUENCE);
    const colon = after.findIndex((clause) => clause.mark.includes(':') && !isNumbered(clause));
    const isAnnounced = colon >= 0 || lead.mark.includes(':');
    const open = after
        .slice(colon + 1)
        .filter((clause) => isAnnounced || factKind(clause, false) === 'detail')
        .filter(({ key }) => !TAKINGS.test(key));
    const enumerated = open.filter(({ key }) => key.includes('、'));
    const isSequence = open.filter(isStep).length > 1;
    const isMarked = isSequence || open.filter(isNumbered).length > 1;
    const source = enumerated.length === 1 && !isMarked ? enumerated : open;
    const items = source
        .flatMap((clause) => (isMarked ? clause : splitEnumeration(clause)))
        .map((item) => dropStart(dropStart(item, ORDINAL), SEQUENCE))
        .filter((item) => item.key);
    const least = isAnnounced || isMarked || count === 2 ? 2 : 3;
    if (items.length < least) return { items: [], others: after, isSequence: false };
    return { items, others: after.filter((clause) => !source.includes(clause)), isSequence };
}
