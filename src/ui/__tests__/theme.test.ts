import { calculateContrast, MIN_CONTRAST } from '@tests/contrast';

import { type ColorName, darkTheme, lightTheme } from '../theme';

const TONES = ['info', 'success', 'warning', 'error', 'violet', 'neutral'] as const;
const SURFACES = ['background', 'surface', 'inset'] as const;

const OPAQUE_PAIRS: (readonly [text: ColorName, background: ColorName])[] = [
  ...(['text', 'textSecondary', ...TONES] as const).flatMap((text) =>
    SURFACES.map((surface) => [text, surface] as const),
  ),
  ...TONES.map((tone) => [tone, `${tone}Background`] as const),
  ['text', 'selectedSegment'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'header'],
  ['onPrimary', 'alertFill'],
  ['onPrimary', 'createButton'],
  ['onHeaderSecondary', 'header'],
];

const TRANSLUCENT_PAIRS = [
  ['headerOverlay', 'header'],
  ['primaryInset', 'primary'],
] as const;

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('the %s theme', (_scheme, colors) => {
  test.each(OPAQUE_PAIRS)('%s on %s has a contrast of at least 4.5:1', (text, background) => {
    expect(calculateContrast(colors[text], [colors[background]])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(TRANSLUCENT_PAIRS)('onPrimary on %s over %s has a contrast of at least 4.5:1', (overlayName, baseName) => {
    const backgrounds = [colors[overlayName], colors[baseName]];

    expect(calculateContrast(colors.onPrimary, backgrounds)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
