import Color from 'color';

export const MIN_CONTRAST = 4.5;

/** Returns the WCAG contrast ratio. `backgrounds` are ordered from the top layer down to an opaque one. */
export function calculateContrast(textColor: string, backgrounds: string[]): number {
  const background = backgrounds
    .map((layer) => Color(layer))
    .reduceRight((lower, upper) => lower.mix(upper.alpha(1), upper.alpha()));
  return Color(textColor).contrast(background);
}
