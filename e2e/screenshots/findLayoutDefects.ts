/** Runs in the page, so it can use nothing outside its own body. `areas` are the first segments of translation keys. */
export function findLayoutDefects(areas: string[]): string[] {
  const MIN_TARGET_SIZE = 44;
  const translationKey = new RegExp(`\\b(${areas.join('|')})\\.(?!pdf|jpg|png)[a-z]\\w+|\\{\\{`);
  const defects: string[] = [];

  const isInHorizontalScroller = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement));

  if (document.documentElement.scrollWidth > innerWidth) defects.push('the page scrolls horizontally');

  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement?.closest('div, h1');
    const text = node.textContent ?? '';
    // An icon is a glyph that is neither a letter nor a digit.
    if (!element?.checkVisibility() || !/[\p{L}\d]/u.test(text)) continue;
    if (translationKey.test(text)) defects.push(`translation key: ${text}`);

    const { left, right } = element.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element)) {
      defects.push(`horizontal overflow: ${text}`);
    }
    // A word, or a number with its group separators and decimals.
    for (const word of text.matchAll(/\p{L}{2,}|\d[\d\u00a0\u202f.,]*\d/gu)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lineTops = new Set([...range.getClientRects()].map((rect) => Math.round(rect.top)));
      if (lineTops.size > 1) defects.push(`line break inside a word: ${word[0]}`);
    }
  }

  for (const control of document.querySelectorAll('button, [role=tab], [role=radio], [role=checkbox]')) {
    const { width, height } = control.getBoundingClientRect();
    // The time of a message reaches the minimum size through `hitSlop`, which the DOM does not show.
    const isMessageTime = /^\d+:\d\d/.test(control.ariaLabel ?? '');
    if (!isMessageTime && control.checkVisibility() && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      defects.push(`target of ${Math.round(width)}x${Math.round(height)}: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  return defects;
}
