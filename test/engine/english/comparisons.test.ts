import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

describeReadings('each side of a comparison is named in full', read, [
    ['hiring vs buying a suit', 'talking-head', { slots: { a: 'hiring a suit' } }],
    ['cheap vs expensive paint', null, { slots: { a: 'cheap paint' } }],
    ['$2 vs $40 pizza', null, { slots: { a: 'the $2 pizza' } }],
    ['my first bowl vs bowl 80', 'before-after', { slots: { b: 'bowl 80' } }],
    ['my uncle vs the voice assistant', 'comedy', { slots: { cast: 'my uncle' } }],
    ['camping expectation vs reality', null, { slots: { topic: 'camping', a: 'expectation' } }],
]);

test('a choice may say what it is for', () => {
    expect(read('tent or van for a wet week').slots).toMatchObject({ a: 'a tent', b: 'a van' });
});
