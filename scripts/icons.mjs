// Draws every launcher icon and launch image from assets/icon.svg.
import {readFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {findChromium} from './chromium.js';

const IOS = 'ios/Downbook/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// `span` is how much of the drawing shows, in units of which the mark is 80.
const SQUARE = {span: 100, opaque: true};
const ROUND = {span: 100, css: 'svg {clip-path: circle(48%)}'};
const MARK = {span: 82, css: '#felt {display: none}'};
// Launchers show the middle two thirds of an adaptive icon's layers.
const FOREGROUND = {span: 156, css: '#felt {display: none}'};
const BACKGROUND = {span: 156, css: '#mark {display: none}', opaque: true};

const images = [
  [`${IOS}/AppIcon.appiconset/AppIcon.png`, 1024, SQUARE],
  [`${IOS}/LaunchMark.imageset/LaunchMark@2x.png`, 320, MARK],
  [`${IOS}/LaunchMark.imageset/LaunchMark@3x.png`, 480, MARK],
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => {
    const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
    return [
      [`${launcher}.png`, 48 * scale, ROUND],
      [`${launcher}_foreground.png`, 108 * scale, FOREGROUND],
      [`${launcher}_background.png`, 108 * scale, BACKGROUND],
      [`${ANDROID}/drawable-${density}/launch_mark.png`, 160 * scale, MARK],
    ];
  }),
];

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch({executablePath: findChromium()});
const page = await browser.newPage();

for (const [path, size, {span, css = '', opaque}] of images) {
  const viewBox = `viewBox="${-span / 2} ${-span / 2} ${span} ${span}"`;
  await page.setViewportSize({width: size, height: size});
  await page.setContent(
    `<style>body {margin: 0} svg {display: block} ${css}</style>` +
      svg.replace(/viewBox="[^"]*"/, viewBox),
  );
  await page.screenshot({path, omitBackground: !opaque});
}

await browser.close();
console.log(`Drew ${images.length} images.`);
