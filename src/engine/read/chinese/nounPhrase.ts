import type { BriefSlots, ObjectKind } from '../../brief';
import { MONEY } from './facts';
import type { Dictionary, ThingEntry } from './lexicon';
import { toYou } from './person';
import { afterTags, concat, dropEnd, dropStart, slice, type Phrase } from './phrase';

export interface Thing {
    whole: Phrase;
    /** Without its determiners and its relative clause. */
    name: Phrase;
    /** The shortest words that can stand for it. */
    head: Phrase;
    kind: ObjectKind;
    measure?: string;
}

const NAME_LENGTH = 8;
export const TOPIC_LENGTH = 13;
const PRICE = new RegExp(`^(?:只要|只卖|不到)?${MONEY}(?:起|一.)?$`);
const PUFF = /^(?:新品|新款|全新|超级?|本店|小店|店里|自家|那些|这些|一些)$/;
/** A lone verb may sit inside a compound (手撕面包), but cannot open or close one. */
const COMPOUND =
    /^"?(?:[nwxhsta][nwxhstafmq_"]*?(?:v(?=[nx]))?[nwxa_"]*)?(?:[nwxh]|x_?m)"?$|^mq[nwxa]*[nx]$/;

/** Roughly how many syllables it takes to say. */
export function spokenLength({ key }: Phrase): number {
    return key.replace(/[a-z]{1,3}/g, 'x').replace(/[ “”《》]/g, '').length;
}

function isCompound(phrase: Phrase): boolean {
    if (!COMPOUND.test(phrase.tags)) return false;
    const verb = phrase.tags.indexOf('v');
    const hasActor = /h.*[vw]|[tsf].*v/.test(phrase.tags) && !phrase.words.at(-1)?.thing;
    if (verb < 0) return !hasActor || /n$/.test(phrase.tags);
    const isShort = phrase.words[verb]?.key.length === 1 && !/[htsf].*v/.test(phrase.tags);
    return (
        isShort &&
        Boolean(entryOf(phrase)) &&
        !/[吃喝买卖去来看送做变偷用]/.test(phrase.words[verb]?.key ?? '')
    );
}

/** Whether words before 的 describe a noun, and are not a sentence whose object has a 的. */
function isModifier(phrase: Phrase): boolean {
    const { key, tags } = phrase;
    if (/^(?:适合|送给?|给|专为|为)/.test(key)) return true;
    if (
        /[ic.y]/.test(tags) ||
        phrase.words.some((word) => /^(?:.?是|别|不要|把|千万)$/.test(word.key))
    ) {
        return false;
    }
    if (/[vo]l?(?:r|[mk]q.|r?h$)/.test(tags) && !/[vw]l?$/.test(tags)) return false;
    const hasSubjectAndVerb = /^[tk]*[rhnxw].*[vop]/.test(tags);
    return !hasSubjectAndVerb || /[vw]l?(?:mq)?$/.test(tags);
}

function entryOf({ words, tags }: Phrase): ThingEntry | undefined {
    // A model name follows its noun: 耳机 Pro 2.
    const end =
        words.length -
        (/[a-z\d]$/.test(words.at(-1)?.key ?? '') ? (/[x_m]*$/.exec(tags)?.[0].length ?? 0) : 0);
    const last = words[Math.max(end - 1, 0)];
    return last?.thing ?? last?.likeThing;
}

function headOf(name: Phrase): Phrase {
    if (/[x_m"]$/.test(name.tags) && !name.words.at(-1)?.likeThing) return name;
    if ((name.words.at(-1)?.key.length ?? 0) > 1) return slice(name, -1);
    return name.key.length <= 4 ? name : slice(name, -2);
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

/** The thing that a phrase names, or undefined if it is not a noun phrase. */
export function toThing(whole: Phrase): Thing | undefined {
    const of = whole.tags.lastIndexOf('u');
    if (of === 0 || (of > 0 && !isModifier(slice(whole, 0, of)))) return undefined;
    const priceless = dropEnd(dropStart(slice(whole, of + 1), PRICE), PRICE);
    const counted = afterTags(priceless, /^(?:[rnsfx]*km?q?|r(?=.))/);
    const bare = dropStart(
        dropStart(counted, /^一[个款家碗杯件只条双台把份瓶支本张套间盒]$/),
        PUFF,
    );
    const isNominalised = of > 0 && /^[nw]?v$/.test(bare.tags) && bare.key.length > 1;
    if (!isCompound(bare) && !isNominalised) return undefined;
    const entry = entryOf(bare);
    const kind = entry?.kind ?? (/[vw]$/.test(bare.tags) ? 'abstract' : 'unknown');
    // 友情的代价 is not about 代价: an abstract noun needs what it belongs to.
    const needsWhole = of > 0 && (kind === 'abstract' || (bare.key.length === 1 && !entry));
    const name = needsWhole ? afterTags(whole, /^ru/) : shortened(bare);
    if (spokenLength(name) > TOPIC_LENGTH) return undefined;
    return { whole, name, head: headOf(bare), kind, measure: entry?.measure };
}

export function topicOf(thing: Thing): Phrase {
    return spokenLength(thing.whole) <= TOPIC_LENGTH - 3 ? thing.whole : thing.name;
}

const NOT_OBJECTS: ObjectKind[] = ['person', 'pet', 'abstract', 'skill', 'unknown'];

/** The objects and places that a sentence mentions, in order. */
export function thingsIn(phrase: Phrase): Thing[] {
    return [...phrase.tags.matchAll(/[nxw](?:[nxw]|_(?=[xm])|(?<=[x_])m(?!q)){0,7}/g)].flatMap(
        (run) => {
            const nouns = slice(phrase, run.index, run.index + run[0].length);
            const whole = afterTags(nouns, /^.*w(?=n)/);
            const named = whole.key.length > 1 ? whole : nouns;
            const thing = toThing(named);
            const object =
                thing && NOT_OBJECTS.includes(thing.kind) && /nw$/.test(named.tags)
                    ? toThing(slice(named, 0, -1))
                    : thing;
            return object && !NOT_OBJECTS.includes(object.kind) ? [object] : [];
        },
    );
}

export function thingSlots(thing: Thing, { added, fold }: Dictionary): BriefSlots {
    const { whole, name, head, kind, measure } = thing;
    const owner = /^[我咱]/.test(whole.key) ? /^r(?:[hn]?u|(?=[nh]+$))/.exec(whole.tags) : null;
    const owned =
        owner && !name.tags.includes('r') ? concat(slice(whole, 0, owner[0].length), name) : name;
    const isCountable = kind !== 'abstract' && kind !== 'skill' && !name.tags.includes('u');
    const pointer = added.these.find((words) => fold(words).slice(1) === measure) ?? added.these[0];
    return {
        thing: name.text,
        'thing.a': name.text,
        'thing.the': owned.text,
        'thing.this': isCountable ? pointer + name.text : name.text,
        'thing.short': head.text,
        'thing.you': toYou(owned, added),
    };
}
