import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

test.each([
    ['my dad sneaks out every night, turns out he teaches tango', 'he teaches tango'],
    ['the quiet librarian is actually a tango champion', 'the quiet librarian is a tango champion'],
    ['I thought my sister was ill but she was learning tango', 'she was learning tango'],
    ['I opened the garage only to find a tango class', 'there was a tango class'],
])('the twist of "%s" is in no other part of the brief', (idea, twist) => {
    const {
        slots: { twist: found, 'twist.you': _, ...slots },
        ...brief
    } = read(idea);
    expect(found).toBe(twist);
    expect(JSON.stringify([slots, brief])).not.toMatch(/tango|dance/);
});

describeReadings('a reason or a discovery is the twist', read, [
    [
        'a porter stays late because his wife cleans the lobby',
        'twist-drama',
        { slots: { twist: 'his wife cleans the lobby' } },
    ],
    [
        'a chef opens a letter and realises she wrote it',
        'twist-drama',
        { slots: { twist: 'she wrote it' } },
    ],
    [
        'the coach is the one mending our kit',
        'twist-drama',
        { slots: { twist: 'the coach is the one mending our kit' } },
    ],
    ['boy gets postcards from a sailor its his gran', null, { slots: { twist: "it's his gran" } }],
]);

describeReadings('the reveal is kept back', read, [
    [
        'a nurse opens her locker. Her coat is wet',
        'twist-drama',
        { slots: { twist: 'her coat is wet' } },
    ],
    ['A pilot fakes a cold. So does the crew', null, { slots: { twist: 'so does the crew' } }],
]);

test.each([
    ['the mill closed but I still hear the wheel', undefined],
    ['a woman buys an old coat and there is a key inside', undefined],
    ['A boy skips lunch. Everyone thinks he is broke but he feeds a stray', 'he feeds a stray'],
    ['A man hates the church bell. When it breaks he misses it', 'when it breaks he misses it'],
    ['A baker undercharges a girl. Turns out her gran once hid him', 'her gran once hid him'],
    ['Boy Mocks A Busker, Then Learns The Truth', undefined],
])('the twist of "%s" is %j', (idea, twist) => {
    expect(read(idea, 'twist-drama').slots.twist).toBe(twist);
});

test('what a character has really been doing is kept for the twist', () => {
    const idea = 'the porter who never smiles has been paying my rent';
    expect(read(idea, 'twist-drama').slots).toMatchObject({
        premise: 'the porter never smiles',
        twist: 'the porter has been paying my rent',
    });
});

test.each([
    ['his pen pal is his dentist', 'his pen pal is his dentist'],
    ['the porter everyone ignores owns the hotel', 'the porter owns the hotel'],
    [
        'the grumpy baker has been paying off our tab',
        'the grumpy baker has been paying off our tab',
    ],
])('in a drama, %j holds its own twist', (idea, twist) => {
    expect(read(idea, 'twist-drama').slots.twist).toBe(twist);
});

test('what "we see" at the end of a drama is its twist', () => {
    const idea = "a man practises a toast all day and at the end we see he's alone";
    expect(read(idea, 'twist-drama').slots.twist).toBe("he's alone");
});

test('", reveal" brings the twist', () => {
    const idea = 'man irons his best shirt, reveal he is meeting his old dog';
    expect(read(idea, 'twist-drama').slots.twist).toBe('he is meeting his old dog');
});
