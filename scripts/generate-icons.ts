// Renders the app icons and splash images in assets/images from the SVG files in assets/brand.
import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';

const IMAGE_SIZE_PX = 1024;
/** An Android launcher shows the central 72 dp of a 108 dp layer, often masked to a circle. */
const ADAPTIVE_ICON_SCALE = 0.58;

const logo = readFileSync('assets/brand/logo.svg', 'utf8');
const background = readFileSync('assets/brand/background.svg', 'utf8');

function scaleLogo(scale: number): string {
  const offsetPx = (IMAGE_SIZE_PX * (1 - scale)) / 2;
  return `<g transform="translate(${offsetPx} ${offsetPx}) scale(${scale})">${logo}</g>`;
}

function createLogoStyle(arrowColor: string, screwColor: string): string {
  return `<style>
    .arrow { fill: ${arrowColor}; stroke: ${arrowColor} }
    .screw { fill: ${screwColor} }
  </style>`;
}

const layersByImageName: Record<string, string[]> = {
  icon: [background, scaleLogo(0.92)],
  'ios-icon-dark': [createLogoStyle('#EEF0ED', '#4FD6C8'), scaleLogo(0.92)],
  'android-icon-background': [background],
  'android-icon-foreground': [scaleLogo(ADAPTIVE_ICON_SCALE)],
  'android-icon-monochrome': [
    createLogoStyle('#FFFFFF', '#FFFFFF'),
    scaleLogo(ADAPTIVE_ICON_SCALE)
  ],
  'splash-light': [createLogoStyle('#171A1A', '#0A7570'), logo],
  'splash-dark': [createLogoStyle('#EEF0ED', '#4FD6C8'), logo]
};

for (const [imageName, layers] of Object.entries(layersByImageName)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}">
    ${layers.join('')}
  </svg>`;
  writeFileSync(`assets/images/${imageName}.png`, new Resvg(svg).render().asPng());
}
