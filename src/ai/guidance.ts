import type { Platform, Style, TemplateId, VideoType } from '@/domain/options';

export const TEMPLATE_GUIDANCE: Record<TemplateId | 'none', string> = {
    none: 'Choose the structure that suits the idea.',
    'twist-drama': 'Mislead the viewer, plant one clue, raise the pressure, then reverse it all.',
    'product-seeding': 'Start from an everyday need, show the product in use, say how to get it.',
    'store-review': 'Arrive, try a few things, give the price and any drawback, then a verdict.',
    'talking-head': 'Make one claim, back it with up to three points, end on what to do next.',
    comedy: 'Set up one odd thing, make it bigger twice, end on the punchline.',
    tutorial: 'Show the result, then every step in order, then the result again.',
    'day-in-life': 'Follow one day in order, through small moments, to a closing thought.',
    'before-after': 'Show the start, the work, then the result from the same angle.',
};

export const TYPE_GUIDANCE: Record<VideoType, string> = {
    story: 'It is acted out.',
    'talking-head': 'It is spoken to the camera.',
    showcase: 'The thing fills the frame, in close shots under a voice-over.',
    review: 'The creator tries things on camera and reacts.',
    tutorial: 'Hands do each step while the voice explains.',
    vlog: 'It is handheld, on the move and narrated in the first person.',
};

export const STYLE_GUIDANCE: Record<Style, string> = {
    funny: 'The voice is dry and quick. Let a picture contradict its line.',
    emotional: 'The voice is warm and sincere. Dwell on one small detail.',
    informative: 'The voice is clear and direct, with one point to a line.',
    suspense: 'The voice is hushed and holds things back. Wait before the reveal.',
    calm: 'The voice is soft, with few words and few cuts.',
};

export const CAPTION_GUIDANCE: Record<Platform, string> = {
    tiktok: 'A line or two that opens with the words people search for and ends on a question.',
    reels: 'The point comes first, then a reason to save or send it.',
    shorts: 'One line, written as a title, without < or >.',
    douyin: 'A title line, then one short line that invites comments.',
    xiaohongshu: 'A title line of keywords, then short lines that each open with an emoji.',
};
