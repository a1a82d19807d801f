import type { BriefSlots, Trait } from '../../brief';
import type { AddedWords } from './lexicon';
import { spokenLength } from './nounPhrase';
import { toYou } from './person';
import { afterTags, dropStart, slice, type Phrase } from './phrase';

export interface Cast {
    /** Without 我 or 我的. */
    name: Phrase;
    trait: Trait;
    slots: BriefSlots;
}

const DEED_LENGTH = 14;
const WHEN_OR_HOW_OFTEN =
    /^(?:又|再|总是?|老是?|一直|经常|天天|每个?[天晚周月年次回]|都|也|还|就|却|才|竟然?|居然|突然|终于|已经|正在|第.次|最近|今天|昨天|昨晚|永远|其实|真的|刚刚?|连续.+[天年月周])$/;

function deedSlots(after: Phrase, added: AddedWords): BriefSlots {
    const end = after.words.findIndex(
        ({ tag, key }, index) => tag === '.' || (index > 0 && (tag === 'c' || key === '却')),
    );
    const deed = end < 0 ? after : slice(after, 0, end);
    const base = dropStart(afterTags(dropStart(deed, WHEN_OR_HOW_OFTEN), /^t+/), WHEN_OR_HOW_OFTEN);
    const acts =
        /^(?:[dts]|mq)*(?:[vw]|[pj].*[vw])/.test(base.tags) &&
        !/[io]|^[^vw]*[vw]+l?u|^[^p]*fu|u$/.test(base.tags) &&
        !/(?:现场|对比|日常|瞬间|合集|方式|方法|[^小]时|[前后])$/.test(base.key);
    if (!acts || base.key.length < 2 || spokenLength(deed) > DEED_LENGTH) return {};
    return { deed: deed.text, 'deed.ing': base.text, 'deed.you': toYou(base, added) };
}

/** In 猫粮 or 宝宝辅食, nobody is there. */
function isCharacter(phrase: Phrase, index: number): boolean {
    const { words, tags } = phrase;
    const trait = words[index]?.cast;
    if (/^(?:.?是|[当做]|成为?)$/.test(words[index - 1]?.key ?? '') && index > 1) return false;
    // 给流浪猫喂食的大妈 is about the woman.
    if (/^[dt]*[pv]h[vw]+ua?h/.test(tags) && index === tags.indexOf('h')) return false;
    if (/[成像][了个只]?$/.test(slice(phrase, 0, index).key)) return false;
    const namesGoods = trait === 'cast:pet' || trait === 'cast:child';
    const compound = namesGoods ? /^(?:h|a*[nx]+(?:$|[.udogi]))/ : /^(?:h|[nx]+(?:$|[.u]))/;
    return (
        trait !== undefined &&
        (words[index + 1]?.key === '们' || !compound.test(tags.slice(index + 1)))
    );
}

/** The first character other than the speaker, and what they do if they are the clause's subject. */
export function findCast(phrase: Phrase, added: AddedWords): Cast | undefined {
    const at = phrase.words.findIndex((_, index) => isCharacter(phrase, index));
    const trait = phrase.words[at]?.cast;
    if (!trait) return undefined;
    const before = phrase.tags.slice(0, at);
    const nameStart = at - (/h*$/.exec(before)?.[0].length ?? 0);
    // In 天天骂我的师父, 我 is the one who is scolded.
    const owner = /(?<!^[dt]*vl?)ru?$/.exec(before.slice(0, nameStart));
    const isMine = owner && /^[我咱]/.test(phrase.words[owner.index]?.key ?? '');
    const end = phrase.words[at + 1]?.key === '们' ? at + 2 : at + 1;
    // 妈 or 哥 cannot stand without an owner.
    const needsOwner = trait === 'cast:family' && slice(phrase, nameStart, end).key.length === 1;
    if (needsOwner && !owner) return undefined;
    const cast = slice(phrase, owner && (isMine || needsOwner) ? owner.index : nameStart, end);
    const isSubject =
        !/[pjvo]/.test(before.replace(/^.*\.|^[adt]*v+u$/, '')) ||
        /f[r]?$/.test(before) ||
        /(?:以为|发现|怀疑|觉得)我?家?的?$/.test(slice(phrase, 0, nameStart).key);
    return {
        name: afterTags(cast, cast.key.length > 2 ? /^ru?/ : /^/),
        trait,
        slots: {
            cast: isMine ? cast.text : toYou(cast, added),
            'cast.you': toYou(cast, added),
            ...(isSubject ? deedSlots(slice(phrase, end), added) : {}),
        },
    };
}
