/** Runs in the page. Returns a description of each visible layout or accessibility fault. */
export function findLayoutFaults() {
  const MIN_TARGET_SIZE = 48;
  const CONTROL_SELECTOR =
    'input[dir], [role=button], [role=radio], [role=checkbox], [role=switch]';
  const WORD = /[^\s/–-]+/g;
  const faults = [];

  for (const control of document.querySelectorAll(CONTROL_SELECTOR)) {
    if (!control.checkVisibility()) continue;
    const label = control.ariaLabel ?? control.textContent;
    if (!label) faults.push(`Control without a label: ${control.outerHTML}`);
    if (Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE) {
      faults.push(`Target under ${MIN_TARGET_SIZE} dp: ${label}`);
    }
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility()) continue;
    if (element.scrollWidth > element.clientWidth + 1) faults.push(`Clipped text: ${node.data}`);
    const isInFilterBar = element.closest('[data-testid=category-bar]');
    if (!isInFilterBar && element.getBoundingClientRect().right > innerWidth) {
      faults.push(`Text outside the screen: ${node.data}`);
    }
    for (const word of node.data.matchAll(WORD)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lineTops = new Set([...range.getClientRects()].map((rectangle) => rectangle.top));
      if (lineTops.size > 1) faults.push(`Line break inside a word: ${word[0]}`);
    }
  }
  return faults;
}
