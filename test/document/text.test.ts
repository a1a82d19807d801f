import { locationText, scriptText, sectionText } from '@/document';
import { fillBlanks } from '@/domain/blanks';
import { translatorFor } from '@/lib/i18n';

import { AWKWARD_TEXTS, filledWith, sample } from './sample';

const t = translatorFor('en');

test('the whole script reads as plain text', () => {
    expect(scriptText({ title: 'Puncture repair', script: sample }, t)).toBe(`Puncture repair

Idea: same-day puncture repair at Spoke & Chain, bring any bike
Platform: Reels
Length: 15 s

${t('document.draftNotice')}
[price] What does it cost?

Hook
0:00–0:03
Flat tyre? Ride home today.
On screen: Same-day puncture repair
Framing: Extreme close-up
Action: Press a thumb into the flat tyre.

Scenes
1. Wheel it in · 0:03–0:07 · 4 s
   A rider pushes a bike through the door.
2. The repair · 0:07–0:11 · 4 s
   Hands find the hole and patch it.
3. Ride away · 0:11–0:15 · 4 s
   The bike leaves the way it came.

Shots
1. Scene 1 · Wide
   Action: Follow the bike through the door.
   Line: Bring any bike.
2. Scene 2 · Top-down
   Action: Dip the tube in a bowl of water.
   Line: There it is.
3. Scene 2 · Close-up
   Action: Press the patch down.
   Line: And there it goes.
4. Scene 3 · POV
   Action: Ride off past the sign.
   Line: Same day, [price].

Props
• Bike with a flat tyre
• Bowl of water
• Patch kit

Locations
• Shop door (hook, scenes 1, 3)
• Workbench (scene 2)

Checklist
☑ Wipe the lens
☐ Turn the radio off

Caption
Punctures fixed the same day 🚲

Send this to a friend who is walking.

Hashtags
#bikerepair #puncture #cycling`);
});

test('a copied caption or tag line is ready to paste', () => {
    expect(sectionText('caption', sample, t)).toBe(sample.caption);
    expect(sectionText('hashtags', sample, t)).toBe('#bikerepair #puncture #cycling');
});

test('an empty section or field copies as nothing', () => {
    const script = { ...sample, caption: '', hook: { ...sample.hook, overlay: '', action: ' ' } };
    expect(sectionText('caption', script, t)).toBe('');
    expect(sectionText('hook', script, t)).toBe(`${sample.hook.line}\nFraming: Extreme close-up`);
});

test('an answered blank is no longer asked about', () => {
    const text = scriptText(
        { title: 'Repair', script: fillBlanks(sample, { '[price]': '£9' }) },
        t,
    );
    expect(text).toContain('Line: Same day, £9.');
    expect(text).not.toContain('What does it cost?');
});

test.each(AWKWARD_TEXTS)('%j is copied unchanged', (text) => {
    const script = filledWith(text);
    expect(sectionText('hook', script, t)).toBe(
        `${text}\nOn screen: ${text}\nFraming: Extreme close-up\nAction: ${text}`,
    );
    expect(locationText(script.locations[1], script, t)).toBe(`${text} (scene 2)`);
});

test.each([
    [['c', 'hook', 'a'], 'Yard (hook, scenes 1, 3)'],
    [['hook'], 'Yard (hook)'],
    [['b', 'deleted'], 'Yard (scene 2)'],
    [['a', 'b', 'c'], 'Yard (all scenes)'],
    [['hook', 'a', 'b', 'c'], 'Yard (hook, all scenes)'],
    [[], 'Yard'],
])('a location used in %j reads %j', (sceneIds, expected) => {
    expect(locationText({ text: 'Yard', sceneIds }, sample, t)).toBe(expected);
});
