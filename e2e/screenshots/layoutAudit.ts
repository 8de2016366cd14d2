import type {Page} from '@playwright/test';

/** Runs in the page, so it cannot refer to anything outside its body. */
function findLayoutDefects() {
  const TOLERANCE = 2;
  // A longer token, such as a URL, may not fit a line at any layout.
  const MAX_UNBREAKABLE_LENGTH = 13;

  function isRendered(element: Element) {
    return (
      element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      }) && !element.closest('[aria-hidden="true"], [inert]')
    );
  }

  function isPainted(style: CSSStyleDeclaration) {
    return (
      style.backgroundColor !== 'rgba(0, 0, 0, 0)' ||
      style.borderTopWidth !== '0px'
    );
  }

  /** Compares `element` with each ancestor that is painted or clips, up to a scroll view on that axis. */
  function isOverflowing(element: Element, axis: 'X' | 'Y') {
    const [start, end] =
      axis === 'X'
        ? (['left', 'right'] as const)
        : (['top', 'bottom'] as const);
    const box = element.getBoundingClientRect();
    for (let node = element.parentElement; node; node = node.parentElement) {
      const style = getComputedStyle(node);
      const overflow = style[`overflow${axis}`];
      if (overflow === 'auto' || overflow === 'scroll') {
        return false;
      }
      const bounds = node.getBoundingClientRect();
      if (
        (overflow === 'hidden' || isPainted(style)) &&
        (box[start] < bounds[start] - TOLERANCE ||
          box[end] > bounds[end] + TOLERANCE)
      ) {
        return true;
      }
      // A badge or a dragged card leaves its parent by design.
      const isDisplaced =
        !new DOMMatrix(style.transform).isIdentity ||
        (style.position === 'absolute' && isPainted(style));
      if (isDisplaced) {
        return false;
      }
    }
    return false;
  }

  function listBrokenWords(element: Element) {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const {0: word, index} of node.textContent!.matchAll(
        /[\p{Script=Latin}\d@./]+/gu,
      )) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = Array.from(range.getClientRects(), rect => rect.top);
        if (
          word.length <= MAX_UNBREAKABLE_LENGTH &&
          Math.max(...lineTops) - Math.min(...lineTops) > 10
        ) {
          brokenWords.push(word);
        }
      }
    }
    return brokenWords;
  }

  const root =
    Array.from(document.querySelectorAll('[role="dialog"]')).at(-1) ??
    document.body;
  // react-native-web sets `dir` on every outermost `<Text>`.
  const texts = root.querySelectorAll('[dir="auto"]:not(input, textarea)');
  return Array.from(texts)
    .filter(text => text.textContent && isRendered(text))
    .flatMap(text => {
      const excerpt = text.textContent.slice(0, 40);
      const isCollapsed =
        text.scrollWidth > text.clientWidth + TOLERANCE &&
        text.clientWidth < 3 * parseFloat(getComputedStyle(text).fontSize);
      return [
        isOverflowing(text, 'X') && `horizontal overflow: "${excerpt}"`,
        isOverflowing(text, 'Y') && `vertical overflow: "${excerpt}"`,
        isCollapsed && `truncated to under 3 em: "${excerpt}"`,
        ...listBrokenWords(text).map(
          word => `line break inside "${word}": "${excerpt}"`,
        ),
      ].filter(defect => typeof defect === 'string');
    });
}

/** Lists text that leaves its container, is truncated to almost nothing, or wraps inside a word. */
export function listLayoutDefects(page: Page) {
  return page.evaluate(findLayoutDefects);
}
