import { splitClauses } from './clauses';
import { spokenLength } from './nounPhrase';
import type { Outline } from './outline';
import { dropEnd, dropStart, mayBePartial, slice, type Phrase } from './phrase';

const SHORTEST = 3;
const LONGEST = 9;
/** A verb with its amount: 亏了三万, 断成两截. */
const AMOUNT = /(?<![vb])v{1,2}l?(?:mq+|m(?=$|\.))+(?![nxhaumq])/g;
/** Something missing or never done: 没有烤箱, 五年没洗. */
const LACK = /(?:mq+(?=bv)|d)?b(?:[vwo]+a?[nxh]*|a?[nxh]+v?)(?=$|[.uif])/g;

const UNTELLING =
    /[前后的]$|^(?:怎么样|.什么$|[都也]|过了|想说|[这那]么|一[张个只把桌件条]|去了|想|是种?什么|不掉|在.什么|..了$)/;

function fits(phrase: Phrase): boolean {
    const length = spokenLength(phrase);
    return length >= SHORTEST && length <= LONGEST && !/[."_]|^[ulcjy]|[pjb]$/.test(phrase.tags);
}

function runsOf(phrase: Phrase, pattern: RegExp): Phrase[] {
    return [...phrase.tags.matchAll(pattern)].map((run) =>
        slice(phrase, run.index, run.index + run[0].length),
    );
}

/** What is said of the subject, from its longest form to its shortest. */
function comments(clause: Phrase, isQuestion = false): Phrase[] {
    return [...clause.tags.matchAll(/(?<=[nxhwrsft.])[dobivgp]/g)]
        .filter(
            ({ index }) =>
                !mayBePartial(clause, index - 1) && !/^[^u]*b/.test(clause.tags.slice(0, index)),
        )
        .filter(({ index }) => !/[pj][^vw]*$/.test(clause.tags.slice(0, index)))
        .filter(({ index }) => isQuestion || !/vl[^.uf]*$/.test(clause.tags.slice(0, index)))
        .map(({ index }) => dropStart(slice(clause, index), /^[都也就却才]$/))
        .filter(({ tags }) => !/^[^loip]*u|^o[tmq]+$/.test(tags));
}

/** What sets a named thing apart: the 只卖一种馅 of 只卖一种馅的包子铺. */
export function modifierOf(named: Phrase): Phrase | undefined {
    const modifier = slice(named, 0, Math.max(named.tags.lastIndexOf('u'), 0));
    return /^(?!mq[ob]).*[vwob]/.test(modifier.tags) && fits(modifier) ? modifier : undefined;
}

/** The idea's most striking few words, able to stand alone before a question mark. */
export function sparkOf({ lead, told, reading, items }: Outline): Phrase | undefined {
    const { premise = lead, form, thing, turn, question } = reading;
    if (form === 'list' || form === 'comparison') return undefined;
    const isSpark = (phrase: Phrase): boolean =>
        fits(phrase) && phrase.key !== premise.key && !UNTELLING.test(phrase.key);
    if (question) {
        const asked = comments(dropEnd(question, /^[呢啊呀]$/), true);
        return asked
            .filter(({ key, tags }) => /[iy]/.test(tags) || /(.)[不没]\1/.test(key))
            .find(isSpark);
    }
    const open = splitClauses(told).filter(
        ({ key }) => ![turn, ...items].some((kept) => kept && key.includes(kept.key)),
    );
    const modifier = thing && modifierOf(thing.whole);
    return [
        ...open
            .flatMap((clause) => runsOf(clause, AMOUNT))
            .filter(
                ({ key, tags }) =>
                    /[了成]/.test(key) &&
                    !(/一.$/.test(key) && !/[天年周晚夜]$/.test(key)) &&
                    tags.length > 2,
            ),
        ...runsOf(premise, LACK).filter(({ key }) => !/^(?:千万)?(?:别|不要)/.test(key)),
        // 旧船改的 says nothing without its 的.
        ...(modifier && !/^[^bo]*[vw]$/.test(modifier.tags) ? [modifier] : []),
        ...(reading.claim || reading.setup || form === 'change' ? comments(lead) : []),
    ].find(isSpark);
}
