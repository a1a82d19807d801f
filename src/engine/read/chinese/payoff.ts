import { joinClauses, type Clause } from './clauses';
import { cut, dropEnd, dropStart, opensWith, phraseOf, type Phrase } from './phrase';

const ENDING_FIRST =
    /^((?:然后)?(?:我?希望|我?想)?(?:结尾|片尾|最后一个镜头|最后一幕|最后镜头)(?:可以|最好|我?想要?|希望|要|就)?[是用]?|最后(?:可能|大概)?就(?=拍)|我?希望(?:结局|最后)是?|(?:最后|结局)(?:可以是|(?:最好|我?希望|我?想要)是?)|最后(?=拍|定格|特写|让(?![我人它其])|[给来]个.*(?:特写|镜头)))(.*)()$/;
const ENDING_LAST = /^((?:最后)?[以用])(.+?)([来做]?(?:结尾|收尾|结束))$/;

/** Takes out a direction about how the video ends. */
export function takeEnding(clauses: Clause[]): { clauses: Clause[]; ending?: Phrase } {
    for (const [index, clause] of clauses.entries()) {
        const said = index ? (cut(clause, ENDING_FIRST) ?? cut(clause, ENDING_LAST))?.[1] : null;
        if (!said || /^(?:的|反转|才?发现|揭晓|原来|其实)/.test(said.key)) continue;
        const ending = said.key ? said : clauses[index + 1];
        return {
            clauses: clauses.filter((other) => other !== clause && other !== ending),
            ending: ending && dropEnd(ending, /^吧$/),
        };
    }
    return { clauses };
}

const REVEAL =
    /^(?:(?:但是?|可是?|却|结果|最后|后来|结尾|直到)?(?:万万没想到|没想到|谁知道?|哪知道?|殊不知|原来|其实|实际上|我?才(?:发现|知道|明白))|(?:却|结果|最后|后来|结尾|打开|回头|..后才?)我?(?:发现|一看)|(?:最后|结尾|结局)?(?:反转是?|揭晓)|真相是|真相|结局是)$/;
const UNMASKED =
    /^(.{3,}的.{0,5}?[^不还总老都也]|.{2,6}?(?=竟然?是|居然是))((?:竟然?|居然|原来|其实|就)?是.{2,})$/;
const SURPRISE = /^(?:竟然?|居然|其实|原来)$/;
const IDENTITY = /(?:竟然?|居然|其实|原来).|才发现|才知道/;
const OUTCOME = /^(?:结果|最后|直到|发现|看[到见]|但是?|可是?)$/;

function isTwist(clause: Clause, before: Clause[]): boolean {
    if (/我也不(?:知道|明白|懂)/.test(clause.key)) return false;
    if (opensWith(clause, REVEAL)) return true;
    const wasMisled = before.some(({ key }) => /以为|怀疑/.test(key));
    if (wasMisled && opensWith(clause, /^发现$/)) return true;
    if (opensWith(clause, /^结果$/) && (wasMisled || /[^还总老]是/.test(clause.key))) return true;
    return IDENTITY.test(clause.key) && /是|才发现|才知道/.test(clause.key);
}

/** 却有 or 却从不 only deepens a mystery. */
const REVEALS =
    /(?<![还总老就于但可要不])是|却(?![有不从没总又还多响传])|才|竟|居然|^(?:最后|结果|背地里|看[到见][他她])|发现|写着|就是[他她我]$|[叫喊]了?.(?:一声|董事长|老板$|.总$)/;

/** In a drama, the last sentence is the twist, or else a last clause that reveals something. */
function closingReveal(clauses: Clause[]): number {
    const last = clauses.length - 1;
    const sentence = clauses
        .slice(0, last)
        .map(({ mark }) => /[。.…]/.test(mark))
        .lastIndexOf(true);
    if (sentence >= 0 && !clauses[last]?.mark.includes('?')) return sentence + 1;
    const knew = clauses.findIndex(({ key }) => /早就|明知/.test(key));
    if (knew > 0) return knew;
    const isOwnClause =
        last > 0 &&
        (/[vwo]/.test(joinClauses(clauses.slice(0, last)).tags) ||
            /.的是./.test(clauses[last]?.key ?? ''));
    return isOwnClause && REVEALS.test(clauses[last]?.key ?? '') ? last : -1;
}

/** A lone clause that describes someone and then says who they are holds its own twist. */
function unmask(clauses: Clause[]): Clause[] {
    const [only, next] = clauses;
    const parts = only && !next ? cut(only, UNMASKED) : null;
    return parts && (/[vw]/.test(parts[0].tags) || /^(?:竟|居然|其实|原来)/.test(parts[1].key))
        ? parts.map((part) => ({ ...part, mark: ',' }))
        : clauses;
}

/** Takes out the reveal and all that follows it, worded to follow 原来. */
export function takeTwist(
    typed: Clause[],
    isDrama: boolean,
): { clauses: Clause[]; twist?: Phrase } {
    const clauses = isDrama ? unmask(typed) : typed;
    const marked = clauses.findIndex(
        (clause, index) => index && isTwist(clause, clauses.slice(0, index)),
    );
    const at = marked < 0 && isDrama ? closingReveal(clauses) : marked;
    if (at < 0) return { clauses };
    const whole = joinClauses(clauses.slice(at));
    const [learning, , learnt = whole] =
        cut(whole, /^([^,]{0,14})(才(?:发现|知道|明白)|发现(?=是))(.+)$/) ?? [];
    // What leads to the discovery is the last thing to happen before it.
    const step = learning && dropEnd(dropStart(learning, OUTCOME), /^(?:之?后|的?时候?|[我他她])$/);
    const telling = /[那当][天晚年]$/.test(step?.key ?? '') ? /[mx]/ : /[vwmx]/;
    const steps = step && telling.test(step.tags) ? [{ ...step, mark: ',' }] : [];
    const said = dropStart(dropStart(learnt, REVEAL), OUTCOME);
    const twist = phraseOf(said.words.filter((word) => !SURPRISE.test(word.key)));
    return {
        clauses: [...clauses.slice(0, at), ...steps],
        twist: twist.key.length > 1 ? twist : undefined,
    };
}
