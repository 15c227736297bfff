// These functions run in the page.

/** Imitates the system's 200 % text size. Icons, badges and map markers do not scale on a phone. */
export function doubleTextSize() {
  // react-native-web drops `maxFontSizeMultiplier`, so it is read from the React element.
  function getScale(element) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (; fiber; fiber = fiber.return) {
      const maxScale =
        fiber.memoizedProps?.maxFontSizeMultiplier ??
        fiber.alternate?.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) return Math.min(2, maxScale);
    }
    return 2;
  }

  const elements = [
    ...document.querySelectorAll('[dir]:not(html), input, textarea, select'),
  ].filter(
    (element) =>
      !element.closest(
        '.leaflet-container, [aria-hidden=true], [data-testid=scenario-panel], [data-testid=notification-tray]',
      ),
  );
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${getScale(element) * parseFloat(fontSize)}px`,
      lineHeight: `${getScale(element) * parseFloat(lineHeight)}px`,
    };
  });
  elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
}

/** Lists the words in the banner that are broken across lines. */
export function findBrokenBannerWords() {
  return [...document.querySelectorAll('[data-testid=status-banner] [dir]')]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE)
    .flatMap((node) =>
      [...node.data.matchAll(/\p{L}+/gu)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1 ? [word] : [];
      }),
    );
}

/** Lists text that leaves its container or overlaps other text, and targets under 44 points. */
export function findLayoutFaults() {
  const TOLERANCE_PX = 1.5;
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const isChecked = (element) =>
    element.checkVisibility() &&
    !element.closest(
      '.leaflet-container, [aria-hidden=true], [data-testid=scenario-panel], [data-testid=notification-tray]',
    );
  const texts = [...root.querySelectorAll('[dir]')].filter(
    (element) => element.textContent && isChecked(element),
  );
  const faults = [];

  const findScroller = (element) =>
    !element || getComputedStyle(element).overflowY === 'auto'
      ? element
      : findScroller(element.parentElement);

  for (const [index, text] of texts.entries()) {
    const box = text.getBoundingClientRect();
    const parentBox = text.parentElement.getBoundingClientRect();
    const isEllipsized = getComputedStyle(text).textOverflow === 'ellipsis';
    const overflowPx = Math.max(
      isEllipsized ? 0 : text.scrollWidth - text.clientWidth,
      box.right - Math.min(parentBox.right, innerWidth),
      Math.max(parentBox.left, 0) - box.left,
      box.bottom - parentBox.bottom,
    );
    if (overflowPx > TOLERANCE_PX) faults.push(`clipped: ${text.textContent}`);

    for (const other of texts.slice(index + 1)) {
      const otherBox = other.getBoundingClientRect();
      const overlapPx = Math.min(
        box.right - otherBox.left,
        otherBox.right - box.left,
        box.bottom - otherBox.top,
        otherBox.bottom - box.top,
      );
      if (
        overlapPx > TOLERANCE_PX &&
        !text.contains(other) &&
        findScroller(text) === findScroller(other)
      ) {
        faults.push(`overlap: ${text.textContent} / ${other.textContent}`);
      }
    }
  }

  for (const target of root.querySelectorAll(
    '[role=button], [role=tab], [role=radio], [role=checkbox], [role=link]',
  )) {
    const { width, height } = target.getBoundingClientRect();
    if (isChecked(target) && Math.min(width, height) < 44 - TOLERANCE_PX)
      faults.push(`small: ${target.ariaLabel}`);
  }
  return faults;
}
