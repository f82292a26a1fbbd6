// Draws every icon of the iOS, Android and web apps from assets/icon/icon.svg.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium.mjs';

const ROOT = join(import.meta.dirname, '..');
const IOS = 'ios/Spillo/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_SIZE = 120;

const source = readFileSync(join(ROOT, 'assets/icon/icon.svg'), 'utf8');

/** A picture made of the source's two layers, #ground and #needle. */
const compose = (body) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024"><defs>${source}</defs>${body}</svg>\n`;
const ground = '<use href="#ground"/>';
const needle = (scale) =>
  `<use href="#needle" transform="translate(512 512) scale(${scale}) translate(-512 -512)"/>`;
const rounded = (radius, body) =>
  `<clipPath id="tile"><rect width="1024" height="1024" rx="${radius}"/></clipPath>` +
  `<g clip-path="url(#tile)">${body}</g>`;
/** Keeps only the shapes of class "face", so that the grooves and the clip show in one colour. */
const stencil = (body) =>
  '<style>#needle > *, #land > * { fill: #000; stroke: #000 } .sheen { display: none }' +
  '.face { fill: #fff !important; stroke: #000; stroke-width: 12; paint-order: stroke }</style>' +
  `<mask id="stencil">${body}</mask><rect width="1024" height="1024" mask="url(#stencil)"/>`;

// Launchers may crop to a circle: 66/108 of an adaptive icon's side, and 80 % of a maskable one's.
const adaptiveNeedle = needle(0.62);
const square = { svg: compose(ground + needle(1)), opaque: true };
const maskable = { svg: compose(ground + needle(0.8)), opaque: true };
const tile = { svg: compose(rounded(230, ground + needle(1))) };
const disc = { svg: compose(rounded(512, ground + needle(0.92))) };
const background = { svg: compose(ground), opaque: true };
const foreground = { svg: compose(adaptiveNeedle) };
const monochrome = { svg: compose(stencil(adaptiveNeedle)) };

const PNGS = [
  ['assets/icon/logo.png', tile, 192],
  ['web/public/icon-192.png', tile, 192],
  ['web/public/icon-512.png', tile, 512],
  ['web/public/icon-maskable-512.png', maskable, 512],
  ['web/public/apple-touch-icon.png', square, 180],
  // Xcode derives every iPhone and iPad size from this one.
  [`${IOS}/AppIcon.appiconset/AppIcon.png`, square, 1024],
  ...[2, 3].map((scale) => [
    `${IOS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    tile,
    LAUNCH_LOGO_SIZE * scale,
  ]),
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => [
    [`${ANDROID}/mipmap-${density}/ic_launcher.png`, tile, 48 * scale],
    [`${ANDROID}/mipmap-${density}/ic_launcher_round.png`, disc, 48 * scale],
    [`${ANDROID}/mipmap-${density}/ic_launcher_background.png`, background, 108 * scale],
    [`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, foreground, 108 * scale],
    [`${ANDROID}/mipmap-${density}/ic_launcher_monochrome.png`, monochrome, 108 * scale],
    [`${ANDROID}/drawable-${density}/launch_logo.png`, tile, LAUNCH_LOGO_SIZE * scale],
  ]),
];

function write(path, content) {
  const file = join(ROOT, path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const [path, { svg, opaque }, size] of PNGS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    write(path, await page.screenshot({ omitBackground: !opaque }));
  }
} finally {
  await browser.close();
}
write('web/public/favicon.svg', tile.svg);
console.log(`Wrote ${PNGS.length} PNG files and the favicon.`);
