import { toListItems } from '@/domain/script';

const scene = (id, heading, summary, seconds) => ({ id, heading, summary, seconds, beat: null });
const take = (framing, action, line) => ({ framing, action, line, props: [], place: null });

export const SECTIONS = [
    'Hook',
    'Scenes',
    'Shots',
    'Props',
    'Locations',
    'Checklist',
    'Caption',
    'Hashtags',
];

export const sample = {
    request: {
        idea: 'same-day puncture repair at Spoke & Chain, bring any bike',
        templateId: 'product-seeding',
        videoType: 'showcase',
        lengthSec: 15,
        platform: 'reels',
        style: 'informative',
        language: 'en',
    },
    plan: null,
    blanks: [{ token: '[price]', question: 'What does it cost?', seconds: 1.5, answer: null }],
    hook: {
        ...take(
            'extreme-close',
            'Press a thumb into the flat tyre.',
            'Flat tyre? Ride home today.',
        ),
        overlay: 'Same-day puncture repair',
        promise: null,
    },
    scenes: [
        scene('a', 'Wheel it in', 'A rider pushes a bike through the door.', 4),
        scene('b', 'The repair', 'Hands find the hole and patch it.', 4),
        scene('c', 'Ride away', 'The bike leaves the way it came.', 4),
    ],
    shots: [
        {
            id: '1',
            sceneId: 'a',
            ...take('wide', 'Follow the bike through the door.', 'Bring any bike.'),
        },
        {
            id: '2',
            sceneId: 'b',
            ...take('top-down', 'Dip the tube in a bowl of water.', 'There it is.'),
        },
        { id: '3', sceneId: 'b', ...take('close', 'Press the patch down.', 'And there it goes.') },
        { id: '4', sceneId: 'c', ...take('pov', 'Ride off past the sign.', 'Same day, [price].') },
    ],
    props: toListItems('prop', ['Bike with a flat tyre', 'Bowl of water', 'Patch kit']),
    locations: [
        { id: 'door', text: 'Shop door', done: false, sceneIds: ['hook', 'a', 'c'] },
        { id: 'bench', text: 'Workbench', done: false, sceneIds: ['b'] },
    ],
    checklist: [
        { id: 'lens', text: 'Wipe the lens', done: true },
        { id: 'radio', text: 'Turn the radio off', done: false },
    ],
    caption: 'Punctures fixed the same day 🚲\n\nSend this to a friend who is walking.',
    hashtags: toListItems('tag', ['#bikerepair', '#puncture', '#cycling']),
};

/** The sample with `text` in each of its free-text fields. */
export function filledWith(text, language = 'en') {
    const items = (list) => list.map((item) => ({ ...item, text }));
    return {
        ...sample,
        request: { ...sample.request, idea: text, language },
        hook: { ...sample.hook, line: text, action: text, overlay: text },
        scenes: sample.scenes.map((entry) => ({ ...entry, heading: text, summary: text })),
        shots: sample.shots.map((shot) => ({ ...shot, action: text, line: text })),
        props: items(sample.props),
        locations: items(sample.locations),
        checklist: items(sample.checklist),
        caption: text,
    };
}

export const AWKWARD_TEXTS = [
    'a | b || c \\| d',
    '*bold* __under__ ~~gone~~ `code` ```',
    '# not a heading #',
    '<b>tag</b> <script>alert(1)</script> <img src=x> <!-- hidden',
    'one\ntwo\n\nfour\n    indented',
    'above\n===\nbelow\n---',
    'left | right\n:-- | --:',
    '1. first\n2) second\n- third\n+ fourth\n> fifth',
    '[link](https://example.com/a_b_c) ![image](x) www.example.com/a*b',
    '[note]: https://example.com',
    '[x] done [[wiki]] [a](b)',
    '&amp; &#35; R&D',
    'ends in a backslash\\',
    "$5 or $10, $& $1 $' {{value}} {{use}} %{label}",
    '👨‍👩‍👧 नमस्ते مرحبا สวัสดี 你好',
];
