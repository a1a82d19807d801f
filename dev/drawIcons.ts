import { chromium } from '@playwright/test';

import { PALETTES, type Palette } from '@/constants/palette';

import { findChromium } from './browser/chromium';

interface Picture {
    name: string;
    pixels: number;
    palette: Palette;
    /** The mark's share of the picture's width. */
    scale: number;
    /** The background's corner radius, in percent. Without it the background is clear. */
    corner?: number;
}

const { light, dark } = PALETTES;
const PICTURES: Picture[] = [
    { name: 'icon', pixels: 1024, palette: dark, scale: 0.72, corner: 0 },
    { name: 'adaptive-icon', pixels: 1024, palette: dark, scale: 0.5 },
    { name: 'splash-light', pixels: 1024, palette: light, scale: 0.6 },
    { name: 'splash-dark', pixels: 1024, palette: dark, scale: 0.6 },
    { name: 'favicon', pixels: 96, palette: dark, scale: 0.8, corner: 22 },
];

function drawing({ palette, scale, corner }: Picture): string {
    const ground = `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${palette.page}"/>`;
    return `<body style="margin: 0"><svg viewBox="-50 -50 100 100" style="display: block">
        ${corner === undefined ? '' : ground}
        <g transform="scale(${scale}) translate(-50 -22)" fill="${palette.ink}">
            <rect width="21" height="44" rx="7" fill="${palette.accent}"/>
            <rect x="26" width="42" height="44" rx="7"/>
            <rect x="73" width="27" height="44" rx="7"/>
        </g>
    </svg></body>`;
}

async function main(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage();
    for (const picture of PICTURES) {
        await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
        await page.setContent(drawing(picture));
        await page.screenshot({ path: `assets/${picture.name}.png`, omitBackground: true });
    }
    await browser.close();
}

void main();
