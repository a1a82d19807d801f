import type { BriefSlots, ObjectKind } from '../../brief';
import { MONEY } from './amounts';
import { PERSON, type Dictionary, type ThingEntry } from './lexicon';
import { toYou } from './person';
import { afterTags, concat, dropEnd, dropStart, isAbsent, slice, type Phrase } from './phrase';

export interface Thing {
    whole: Phrase;
    /** Without its determiners and its relative clause. */
    name: Phrase;
    /** The shortest words that can stand for it. */
    head: Phrase;
    kind: ObjectKind;
    measure?: string;
}

const NOT_OBJECTS: ObjectKind[] = ['person', 'pet', 'abstract', 'skill', 'unknown'];
/** In place of a measure word, for nouns that nobody points at with 这个: 头发. */
const UNCOUNTED = 'none';
const SERVED_AT: Partial<Record<ObjectKind, ObjectKind>> = {
    dish: 'eatery',
    bread: 'cafe',
    cake: 'cafe',
    drink: 'cafe',
};
const NAME_LENGTH = 8;
export const TOPIC_LENGTH = 13;
const PRICE = new RegExp(`^(?:只要|只卖|不到)?${MONEY}(?:起|一.)?$`);
const PUFF = /^(?:新品|新款|全新|超级?|本店|小店|店里|自家|那些|这些|一些|.{2,4}必[备入])$/;
const COMPOUND = /^"?(?:[nwxhsta]|mq)[nwxhstafmqv_"]*$/;
const NOUN_END = /(?:[nwxh]|ns|[xn]_?m)"?$/;
/** Verbs that are too plain to be part of a product's name. */
const PLAIN_VERB = /^(?:[吃喝买卖去来看送做变偷用到说想让教带找成招]|.[到成出好完掉])$/;

/** With a room or a fitting after it, this is something to do. */
const CHORE = /^(?:深度)?(?:清洁|清洗|打扫|收拾|整理)../;

/** Roughly how many syllables it takes to say. */
export function spokenLength({ key }: Phrase): number {
    return key.replace(/[a-z]{1,3}/g, 'x').replace(/[ “”《》]/g, '').length;
}

/** Whether words with no 的 among them are one noun. A verb may sit inside it: 手撕面包. */
function isCompound(phrase: Phrase, isExpected: boolean): boolean {
    const { tags, words } = phrase;
    const kind = entryOf(phrase)?.kind;
    if (!NOUN_END.test(tags) && !(tags.endsWith('na') && kind)) return false;
    const verbs = words.filter((word) => word.tag === 'v');
    if (verbs.some(({ key }) => PLAIN_VERB.test(key))) return false;
    const isObject = kind !== undefined && !NOT_OBJECTS.includes(kind);
    const isOffered = kind === 'service' || kind === 'class' || (isExpected && isObject);
    if (isOffered) return !/[rlioycpk.]|h[dtb]|[nx][db]+v/.test(tags);
    if (!COMPOUND.test(tags) || /[ft]a+mq|^mq.*[xw]an$/.test(tags)) return false;
    if (!verbs.length) return !/[hts]w$|h.*w/.test(tags) || isObject || kind === 'skill';
    return (
        (isObject || kind === 'abstract') && verbs.length === 1 && !/[hsf].*v|v.*[mq]/.test(tags)
    );
}

/** Whether words before 的 describe a noun, and are not a sentence whose object has a 的. */
function isModifier({ key, tags, words }: Phrase): boolean {
    if (/^(?:适合|送给?|给|专为|为)|[说夸]好.?$/.test(key) && !/..v.*r$/.test(tags)) return true;
    if (/[ic.y]/.test(tags) || words.some((word) => /^(?:.?是|别|不要|把|千万)$/.test(word.key))) {
        return false;
    }
    if (/^一[家款个间]/.test(key) && /^mq[^nhx]/.test(tags)) return true;
    if (/[vw]l?(?:mq+)?$/.test(tags)) return !/[vol][mk]q[^q]/.test(tags);
    return !/[vo]l?(?:r|[mk]?q.|h$)|^[tk]*[rh].*[vop]|^(?:kq)?[nxw].*[ol]/.test(tags);
}

function entryOf({ words, tags }: Phrase): ThingEntry | undefined {
    // A model name follows its noun: 耳机 Pro 2.
    const end =
        words.length -
        (/[a-z\d]$/.test(words.at(-1)?.key ?? '') ? (/[x_m]*$/.exec(tags)?.[0].length ?? 0) : 0);
    const last = words[Math.max(end - 1, 0)];
    const sold = /^[店铺馆]$/.test(last?.key ?? '') ? words[end - 2]?.thing?.kind : undefined;
    const venue = sold && SERVED_AT[sold];
    if (venue) return { kind: venue, measure: '家' };
    if (words[0]?.key === '上门' && tags[1] === 'v') return { kind: 'service', measure: '个' };
    const bundled = last?.key === '套餐' ? words[end - 2]?.thing : undefined;
    if (bundled?.kind === 'service') return bundled;
    return last?.thing ?? (last?.tag === 'h' ? PERSON : last?.likeThing);
}

function headOf(name: Phrase): Phrase {
    if (/[x_m"]$/.test(name.tags) && !name.words.at(-1)?.likeThing) return name;
    const [last, before] = [name.words.at(-1), name.words.at(-2)];
    if (last && last.key.length > 1 && !last.isGuess) return slice(name, -1);
    const isWhole = before && before.key.length > 1 && !last?.isGuess;
    return name.key.length > 4 && isWhole ? slice(name, -2) : name;
}

/** Drops a long compound's opening words, but never leaves a stray character at its start. */
function shortened(name: Phrase): Phrase {
    if (spokenLength(name) <= NAME_LENGTH || /[_"]/.test(name.tags)) return name;
    const tails = name.words.map((_, index) => slice(name, index));
    const fits = (tail: Phrase): boolean =>
        spokenLength(tail) <= NAME_LENGTH - 2 &&
        /^[nwa]/.test(tail.tags) &&
        tail.words[0]?.key.length !== 1;
    return tails.find(fits) ?? name;
}

export function isObject(thing?: Thing): thing is Thing {
    return thing !== undefined && !NOT_OBJECTS.includes(thing.kind);
}

/**
 * The thing that a phrase names, or undefined if it is not a noun phrase.
 * Where one `isExpected`, as after 探店 or before a price, a known last word is proof enough.
 */
export function toThing(typed: Phrase, isExpected = false): Thing | undefined {
    const whole = dropEnd(typed, /^的?那些事儿?$/);
    const of = whole.tags.lastIndexOf('u');
    if (of === 0 || (of > 0 && !isModifier(slice(whole, 0, of)))) return undefined;
    const priceless = dropEnd(dropStart(slice(whole, of + 1), PRICE), PRICE);
    const counted = afterTags(priceless, /^(?:[rnsfx]*km?q?|r(?=[^h]))/);
    const bare = dropStart(
        dropStart(counted, /^一[个款家碗杯件只条双台把份瓶支本张套间盒]$/),
        PUFF,
    );
    const isNominalised =
        of > 0 && /^[nw]?v$/.test(bare.tags) && bare.words.at(-1)?.key.length === 2;
    if (!isCompound(bare, isExpected || of > 0) && !isNominalised) return undefined;
    // Nobody opens a dish: 老乡开的砂锅粥 is the place that serves it.
    const served = /开的/.test(whole.key) && SERVED_AT[entryOf(bare)?.kind ?? 'unknown'];
    const entry = served ? { kind: served, measure: '家' } : entryOf(bare);
    const kind = entry?.kind ?? (/[vw]$/.test(bare.tags) ? 'abstract' : 'unknown');
    if (
        CHORE.test(whole.key) &&
        /^(?:room|appliance|fixture|furniture)$/.test(kind) &&
        !/^v?[vw]f?u/.test(whole.tags)
    )
        return undefined;
    // 友情的代价 is not about 代价: an abstract noun needs what it belongs to.
    const needsWhole =
        of > 0 && (kind === 'abstract' || (bare.key.length === 1 && (!entry || bare.key === '人')));
    const name = needsWhole ? afterTags(whole, /^ru/) : shortened(bare);
    if (spokenLength(name) > TOPIC_LENGTH) return undefined;
    return { whole, name, head: headOf(bare), kind, measure: entry?.measure };
}

export function topicOf(thing: Thing): Phrase {
    return spokenLength(thing.whole) <= TOPIC_LENGTH - 3 ? thing.whole : thing.name;
}

/** The objects and places that a sentence mentions, in order. */
export function thingsIn(phrase: Phrase): Thing[] {
    return phrase.words.flatMap((word, index) => {
        const entry = word.thing ?? word.likeThing;
        const [before, after] = [phrase.words[index - 1], phrase.words[index + 1]];
        const isHead =
            !after ||
            !/^a?[nxh]/.test(phrase.tags.slice(index + 1, index + 3)) ||
            after.thing?.kind === 'abstract' ||
            (entry?.kind === 'stay' && after.thing?.kind === 'paper');
        if (!entry || NOT_OBJECTS.includes(entry.kind) || !isHead || isAbsent(phrase, index))
            return [];
        const isWord =
            before &&
            before.key.length > 1 &&
            (word.key.length > 1 ? /[nx]/ : /[nxw]/).test(before.tag);
        const isDescribed = isWord || /^[旧新白黑]$/.test(before?.key ?? '');
        const name = slice(phrase, isDescribed ? index - 1 : index, index + 1);
        if (!word.thing && (name.key.length < 2 || /^[条家个间顿颗]/.test(name.key))) return [];
        return [{ whole: name, name, head: headOf(name), ...entry }];
    });
}

export function thingSlots(thing: Thing, { added, fold }: Dictionary): BriefSlots {
    const { whole, name, head, kind, measure } = thing;
    const owner = /^[我咱]/.test(whole.key) ? /^r(?:[hn]?u|(?=[nh]+$))/.exec(whole.tags) : null;
    const owned =
        owner && !name.tags.includes('r') ? concat(slice(whole, 0, owner[0].length), name) : name;
    const isCountable =
        kind !== 'abstract' &&
        kind !== 'skill' &&
        !/u|.mq/.test(name.tags) &&
        measure !== UNCOUNTED;
    const pointer = added.these.find((words) => fold(words).slice(1) === measure) ?? added.these[0];
    return {
        thing: name.text,
        'thing.a': name.text,
        'thing.the': owned.text,
        'thing.this': isCountable ? pointer + name.text : name.text,
        'thing.short': head.text,
        'thing.noun': head.text,
        'thing.you': toYou(owned, added),
    };
}
