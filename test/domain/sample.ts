import { toListItems } from '@/domain/script';

const scene = (id, seconds) => ({
    id,
    heading: id,
    summary: `About ${id}`,
    seconds,
    beat: `beat-${id}`,
});
const take = { framing: 'close', action: 'Lift the lid', props: ['Pot'], place: 'Kitchen' };
const shot = (id, line) => ({ ...take, id, sceneId: id[0], line });

export const SCRIPT = {
    request: {
        idea: 'Soup of the day',
        templateId: null,
        videoType: 'showcase',
        lengthSec: 15,
        platform: 'shorts',
        style: 'calm',
        language: 'en',
    },
    plan: { storyline: 'tasting', bindings: { prop: 1 } },
    blanks: [{ token: '[price]', question: 'What does it cost?', seconds: 1.5, answer: null }],
    hook: { ...take, line: 'Smell that?', overlay: 'Soup', promise: 'tasting' },
    scenes: [scene('a', 4), scene('b', 4), scene('c', 4)],
    shots: [
        shot('a1', 'Leeks first.'),
        shot('a2', 'Then stock.'),
        shot('b1', 'Stir.'),
        shot('c1', 'It is [price].'),
    ],
    props: toListItems('prop', ['Pot']),
    locations: [{ id: 'place-1', text: 'Kitchen', done: false, sceneIds: ['hook', 'c', 'gone'] }],
    checklist: toListItems('check', ['Wipe the lens', 'Warm the bowls']),
    caption: 'Soup for [price] [really]',
    hashtags: toListItems('tag', ['#soup', '#lunch', '#leek']),
};
