// Writes the icons and the splash image. The mark is a ring left open, with a dot beyond its end.

import { mkdirSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { COLORS } from '@/components/theme';

interface Picture {
  pixels: number;
  /** The mark's width as a share of the picture's. */
  share: number;
  ink: string;
  ground?: string;
  shape?: string;
}

const { light, dark } = COLORS;

const MARK = '<path d="M0 -40 A40 40 0 1 0 40 0"/><path d="M28.3 -28.3 h0" stroke-width="16"/>';
const PLUS = '<path d="M0 -40 V40 M-40 0 H40"/>';

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.66, ink: light.onAccent, ground: light.accent },
  mark: { pixels: 192, share: 0.66, ink: light.onAccent, ground: light.accent },
  'icon-foreground': { pixels: 1024, share: 0.46, ink: light.onAccent },
  'notification-icon': { pixels: 96, share: 0.92, ink: light.onAccent },
  'shortcut-add': { pixels: 512, share: 0.32, ink: light.onAccent, shape: PLUS },
  'splash-light': { pixels: 512, share: 1, ink: light.accent },
  'splash-dark': { pixels: 512, share: 1, ink: dark.accent },
};

function toSvg({ pixels, share, ink, ground = 'none', shape = MARK }: Picture): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
    <g transform="scale(${share})" fill="none" stroke="${ink}" stroke-width="13" stroke-linecap="round">${shape}</g>
  </svg>`;
}

mkdirSync('assets', { recursive: true });
for (const [name, picture] of Object.entries(PICTURES)) {
  writeFileSync(`assets/${name}.png`, new Resvg(toSvg(picture)).render().asPng());
}
