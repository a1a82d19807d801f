import { read } from './reader';

test.each([
    ['寻狗，白色比熊', 'notice:appeal'],
    ['粉丝满五千了', 'notice:thanks'],
    ['砍价的3句话术', 'list:phrases'],
    ['摆摊教会我的事', 'lesson'],
])('%s is marked %s', (idea, trait) => {
    expect(read(idea).traits).toContain(trait);
});

test('the 别 of 特别 forbids nothing', () => {
    expect(read('今年的冬天特别冷').traits).not.toContain('against');
});

test('fiction is not sensitive, but a true loss is', () => {
    expect(read('司机在葬礼上收到一封信', 'twist-drama').traits).not.toContain('sensitive');
    expect(read('我外公去年去世了', 'twist-drama').traits).toContain('sensitive');
});

test('a negated verb has no meaning', () => {
    expect(read('室友嫌弃我').meaning).toBe('judges');
    expect(read('室友从不嫌弃我').meaning).toBeNull();
});

test('走了 is a death only when it has lasted', () => {
    expect(read('外公走了三年了，我还留着他的帽子').traits).toContain('sensitive');
    expect(read('外公走了三公里去买菜').traits).not.toContain('sensitive');
});

test('要不要 asks, and warns of nothing', () => {
    expect(read('新手要不要买相机').traits).not.toContain('against');
});

test('what a kind of person can do is no plot', () => {
    expect(read('慢热的人也能做好主持').form).toBe('statement');
});
