import { BRIEF_SLOTS } from '@/engine/brief';

const ALWAYS = {
    thing: ['thing', 'topic'],
    service: ['thing', 'topic'],
    event: ['claim'],
    plot: ['claim', 'setup'],
    situation: ['setup'],
    whatif: ['claim'],
    question: ['question'],
    howto: ['task', 'topic'],
    list: ['list', 'unit', 'units'],
    comparison: ['a', 'b', 'topic'],
    review: ['thing', 'topic'],
    experiment: ['task', 'topic'],
    change: ['thing', 'topic'],
    routine: ['topic'],
};

/** These need more than their plain slot: an object in it, or a subject to leave out. */
const OPTIONAL = /\.object$|^question\.short$/;

/** The slots that the content reference promises for a brief, and that it lacks. */
export function missingSlots({ form, slots }) {
    const dotted = BRIEF_SLOTS.filter((name) => slots[name.split('.')[0]] && !OPTIONAL.test(name));
    const promised = ['title', ...(form === 'unknown' ? [] : ['premise']), ...(ALWAYS[form] ?? [])];
    return [...promised, ...dotted].filter((name) => !slots[name]);
}
