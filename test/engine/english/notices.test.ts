import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

describeReadings('an announcement is a notice', read, [
    ['Bat walk on Friday, 8 to 10, bring a torch', null, { form: 'notice' }],
    ['Litter picking morning, Sunday 9am', null, { form: 'notice' }],
    ['Waiters wanted for August', null, { form: 'notice' }],
    ['church fete this Sunday', null, { form: 'notice' }],
    ['the chess club needs a volunteer driver', null, { slots: { role: 'volunteer driver' } }],
    ['Found: a green wallet by the pond', null, { form: 'notice' }],
    ['Menu update: soup is off until spring', null, { form: 'notice' }],
    ['Our deli turns 5 on Friday', null, { form: 'notice' }],
    ['pastry chef wanted', null, { form: 'notice', slots: { role: 'pastry chef' } }],
    ['missing ferret, last seen by the canal', null, { traits: ['notice:appeal'] }],
    ['we just reached 500 customers', null, { traits: ['notice:thanks'] }],
    ['prices going up in May', null, { form: 'notice' }],
    ['thank you for 300 orders', null, { traits: ['notice:thanks'] }],
]);

test('a dated change is news', () => {
    expect(read('The pool closes early from Monday').form).toBe('notice');
});

describeReadings('requests and warnings are told apart', read, [
    [
        'the cat shelter needs old towels',
        null,
        { traits: expect.arrayContaining(['notice:appeal']) },
    ],
    ['3 habits to quit before exams', null, { traits: expect.arrayContaining(['list:mistakes']) }],
    [
        '4 novels for people who hate endings',
        null,
        { traits: expect.arrayContaining(['list:picks']) },
    ],
]);
