import { tidyIdea } from '@/engine/read/tidyIdea';

test.each([
    ['fresh bagels 🥯 #food #NYC', { text: 'fresh bagels', tags: ['food', 'NYC'], emoji: '🥯' }],
    ['my #sourdough failed', { text: 'my sourdough failed', tags: ['sourdough'] }],
    ['my #1 tip for C#', { text: 'my #1 tip for C#', tags: [] }],
    ['#tea #cake', { text: 'tea cake', tags: ['tea', 'cake'] }],
    ['ｍｕｇｓ，　＄１２', { text: 'mugs, $12' }],
    ['奶茶，１２元', { text: '奶茶，12元' }],
    ['don’t\r\n  stop\u200b ٣', { text: "don't stop 3" }],
    ['see https://example.com/#top now', { text: 'see now', tags: [] }],
    ['👩🏽‍🍳', { text: '👩🏽‍🍳', emoji: '👩🏽‍🍳' }],
])('%j', (idea, expected) => {
    expect(tidyIdea(idea)).toMatchObject(expected);
});
