import { read } from './reader';

test('a gist drops only stress', () => {
    expect(read('我家胖猫今天居然学会了开冰箱').slots.gist).toBe('我家胖猫学会了开冰箱');
    expect(read('室友每天半夜起来给仙人掌唱歌').slots.gist).toBeUndefined();
});

test('a number keeps what it counts, and an absent object is not filmed', () => {
    expect(read('手工皮鞋，缝了40个小时').slots.stat).toBe('缝了40个小时');
    expect(read('没有烤箱的日子').slots.object).toBeUndefined();
    expect(read('我弟弄坏了我的吉他').slots.object).toBe('吉他');
});

test.each([
    ['开花店赔了八万，想跟大家聊一聊', { spark: '赔了八万' }],
    ['车站旁边新开的那家羊汤馆值得去吗', { spark: '值得去吗' }],
    ['不掉毛的浴巾，到手35', { feature: '不掉毛', sum: '35元' }],
    ['山楂条，12一袋，不加糖', { feature: '不加糖', sum: '12一袋' }],
    ['湖边的茶馆，人均40，就是蚊子太多', { sum: '人均40' }],
    ['旧木门改茶几', { sentence: '我把旧木门改成了茶几' }],
    ['如何叠衬衫', { sentence: '教你叠衬衫' }],
    ['邮递员的一天', { sentence: '这是邮递员的一天' }],
    ['我弟把吉他和雨伞都弄坏了', { objects: '吉他和雨伞' }],
    ['我姐总是偷穿我的外套', { 'deed.you': '偷穿你的外套' }],
    ['四本治失眠的书', { units: '本' }],
    ['租房的三大误区', { units: '个' }],
])('%s has the short forms %j', (idea, slots) => {
    expect(read(idea).slots).toMatchObject(slots);
});

test('a cut-off modifier is no spark, and the price of a part is no sum', () => {
    expect(read('退休老师开的馄饨店').slots.spark).toBeUndefined();
    expect(read('河边的农家乐，烤鱼88一份').slots.sum).toBeUndefined();
});
