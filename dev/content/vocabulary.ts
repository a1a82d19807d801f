import { LENGTHS, PLATFORMS, STYLES, TEMPLATE_IDS, VIDEO_TYPES } from '@/domain/options';
import { FRAMINGS } from '@/domain/script';
import {
    BRIEF_SLOTS,
    FACT_KINDS,
    FORMS,
    MEANINGS,
    OBJECT_KINDS,
    SHAPES,
    TRAITS,
} from '@/engine/brief';
import type { PackContent, Storyline } from '@/engine/pack';
import { SPARE } from '@/engine/wording/rank';

/** Phrases that the engine asks for by name. */
export const ENGINE_PHRASES = [
    'trimmedTitle',
    'aboutNote',
    'payoffNote',
    'onScreenNote',
    'endingNote',
    'briefLine',
    'sparePlace',
];

/** The engine asks for these too, but does without them. */
export const RETAKE_PHRASES = ['retake', 'reading'];

const ITEM_SLOTS = ['n', 'nth', 'item', 'item.you', 'item.object'];

/** These have a value only inside a repeated beat. */
export const ITEM_NAMES = [...ITEM_SLOTS, 'first', 'last', 'grouped'];

export const IDEA_SLOTS: string[] = [
    ...BRIEF_SLOTS,
    ...FACT_KINDS,
    ...[
        'details',
        'fact',
        'facts',
        'extras',
        'facts.said',
        'price.said',
        'terms.said',
        'drawback.said',
        'emoji',
        'count',
        'total',
    ],
];

function family(name: string, members: readonly (string | number)[]): string[] {
    return members.map((member) => `${name}:${member}`);
}

function numbered(name: string, count: number, forms: readonly string[]): string[] {
    return Array.from({ length: count }, (_, at) =>
        forms.map((form) => `${name}${at + 1}${form}`),
    ).flat();
}

/** Groups of flags of which no two hold at once. */
export function exclusiveFlags(pack: PackContent): string[][] {
    return [
        [...STYLES],
        family('type', VIDEO_TYPES),
        family('on', PLATFORMS),
        family('length', LENGTHS),
        family('template', TEMPLATE_IDS),
        family('form', FORMS),
        family('means', MEANINGS),
        family('kind', OBJECT_KINDS),
        family('shot', FRAMINGS),
        family('item', SHAPES),
        family('scene', [1, 2, 3, 4, 5, 6, 7, 8]),
        family(
            'kit',
            pack.kits.map((kit) => kit.id),
        ),
    ];
}

export function flagNames(pack: PackContent): Set<string> {
    return new Set([
        ...exclusiveFlags(pack).flat(),
        ...TRAITS,
        ...[
            'handheld',
            'physical',
            'visitable',
            'items',
            'rich',
            'niche',
            'fiction',
            'priceInTitle',
            'trimmed',
        ],
        ...[
            'opens',
            'ends',
            'first',
            'last',
            'grouped',
            'blanks',
            'moves',
            'whole',
            'told',
            'asked',
            'hook',
            'face',
            SPARE,
        ],
    ]);
}

/** The names that a storyline defines for itself. */
export function ownNames(storyline: Storyline): string[] {
    const fields = Object.entries(storyline.sets ?? {}).flatMap(([set, entries]) =>
        entries
            .flatMap(Object.keys)
            .filter((field) => field !== 'when')
            .map((field) => `${set}.${field}`),
    );
    return [...Object.keys(storyline.phrases), ...fields];
}

export function slotNames(pack: PackContent, storyline?: Storyline): Set<string> {
    const drawn = (count: (kit: PackContent['kits'][number]) => number, most: number): number =>
        Math.min(most, ...pack.kits.map(count));
    return new Set([
        ...IDEA_SLOTS,
        ...ITEM_SLOTS,
        // A caption may use these, and leave each storyline to define them.
        ...['lead', 'ask'],
        ...numbered('place', 3, ['']),
        ...numbered(
            'prop',
            drawn((kit) => kit.props.length, 3),
            [''],
        ),
        ...numbered(
            'sight',
            drawn((kit) => kit.sights.length, 3),
            [''],
        ),
        ...numbered(
            'act',
            drawn((kit) => kit.actions.length, 4),
            ['.do', '.base', '.past'],
        ),
        ...numbered(
            'mishap',
            drawn((kit) => kit.mishaps.length, 3),
            ['.do', '.say'],
        ),
        ...Object.keys(pack.kinds.unknown ?? {}).map((name) => `kind.${name}`),
        ...pack.niches.flatMap((table) => table.fields),
        ...Object.keys(pack.common.phrases),
        ...(storyline
            ? ownNames(storyline)
            : ['scene', 'heading', 'quote', 'action', 'text', 'props']),
    ]);
}
