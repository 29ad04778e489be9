/** A PNG file in apps/mobile/assets, and the CSS that derives it from icon.svg. */
export interface IconVariant {
  fileName: string;
  css: string;
}

const NO_BACKGROUND = '#background { display: none }';

/** Android can mask an adaptive icon to a circle of 66/108 of its width. */
const ADAPTIVE_SAFE_ZONE = '#mark { transform: scale(0.62); transform-origin: center }';

const LIGHT_THEME_COLORS = createColorRules('#E5483F', '#1F9D4D', '#C5CCD8', '#2563EB');
const DARK_THEME_COLORS = createColorRules('#FF8A82', '#56D364', '#5B6472', '#60A5FA');

function createColorRules(deleted: string, inserted: string, equal: string, proof: string): string {
  return `#deleted-line { stroke: ${deleted} } #inserted-line { stroke: ${inserted} }
    #equal-line { stroke: ${equal} } #proof-mark { stroke: ${proof} }`;
}

export const ICON_VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', css: '' },
  // iOS draws its own background behind the dark icon.
  { fileName: 'icon-dark.png', css: NO_BACKGROUND + DARK_THEME_COLORS },
  // iOS maps the luminance of this opaque image to the user's tint.
  {
    fileName: 'icon-tinted.png',
    css: '#background { fill: #000 }' + createColorRules('#BBB', '#BBB', '#777', '#FFF'),
  },
  { fileName: 'adaptive-icon-background.png', css: '#mark { display: none }' },
  { fileName: 'adaptive-icon-foreground.png', css: NO_BACKGROUND + ADAPTIVE_SAFE_ZONE },
  // Android uses only the alpha channel of this image.
  {
    fileName: 'adaptive-icon-monochrome.png',
    css: NO_BACKGROUND + ADAPTIVE_SAFE_ZONE + createColorRules('#000', '#000', '#0008', '#000'),
  },
  { fileName: 'splash.png', css: NO_BACKGROUND + LIGHT_THEME_COLORS },
  { fileName: 'splash-dark.png', css: NO_BACKGROUND + DARK_THEME_COLORS },
];
