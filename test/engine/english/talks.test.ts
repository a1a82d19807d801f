import { pack } from '@/content/en';

const { read } = pack;

test.each([
    ['is a heat pump worth it', 'frame:worth'],
    ['Should cyclists pay road tax?', 'frame:debate'],
    ['how a zip works', 'frame:works'],
    ['why moss grows on one side', 'frame:cause'],
    ['what happens if you skip a dental check', 'frame:consequence'],
    ['history of the paperclip', 'frame:history'],
    ['how to tell if a roof is failing', 'frame:signs'],
    ['a letter to my teenage self', 'frame:younger'],
    ['how I beat my stammer', 'frame:overcame'],
    ['how I plan a week', 'frame:method'],
    ['why a violin costs so much', 'frame:cost'],
    ['what nobody tells you about boats', 'frame:untold'],
    ['Happy 30th birthday Sam', 'frame:tribute'],
    ['take the stairs', 'frame:urge'],
])('"%s" promises a talk with the %s', (idea, frame) => {
    expect(read(idea, 'talking-head').traits).toContain(frame);
});

test.each(["don't take the stairs", 'stop ironing jeans', 'why I left the choir'])(
    '"%s" has no stock heading',
    (idea) => {
        expect(read(idea, 'talking-head').traits).not.toContain('framed');
    },
);

test('"most people" are nobody to cast', () => {
    expect(read('Most people are using too much detergent').slots.cast).toBeUndefined();
});

test('"heads up" is not the subject', () => {
    expect(read('Heads up, prices go up in May').form).toBe('notice');
});
