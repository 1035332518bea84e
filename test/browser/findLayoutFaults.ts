/** Runs in the page, so it can use nothing from outside itself. */
export function findLayoutFaults() {
  const root =
    document.querySelector('[aria-modal]') ?? document.getElementById('phone')!;
  const faults: string[] = [];
  const shown = (selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter(
      element =>
        element.checkVisibility({visibilityProperty: true}) &&
        !element.closest('svg'),
    );

  /** The part of the text that is in view. Only a scrolling ancestor may hide any of it. */
  function visibleBox(element: HTMLElement) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const {left, right, ...whole} = range.getBoundingClientRect().toJSON();
    let {top, bottom} = whole;
    let canScroll = false;
    for (
      let parent: HTMLElement | null = element;
      parent && root.contains(parent);
      parent = parent.parentElement
    ) {
      const edge = parent.getBoundingClientRect();
      const {overflowY, display} = getComputedStyle(parent);
      if (display === 'contents') {
        continue;
      }
      canScroll ||= overflowY === 'auto' || overflowY === 'scroll';
      const isTooWide =
        left < edge.left - 1 ||
        right > edge.right + parseFloat(getComputedStyle(element).fontSize) / 3;
      if (
        isTooWide ||
        (!canScroll && (top < edge.top - 2 || bottom > edge.bottom + 2))
      ) {
        faults.push(`Clipped: ${element.textContent}`);
      }
      if (overflowY !== 'visible') {
        top = Math.max(top, edge.top);
        bottom = Math.min(bottom, edge.bottom);
      }
    }
    return {left, right, top, bottom, text: element.textContent};
  }

  const hasOwnText = (element: HTMLElement) =>
    [...element.childNodes].some(
      node => node.nodeType === Node.TEXT_NODE && node.textContent!.trim(),
    );
  const boxes = shown(':not(textarea)').filter(hasOwnText).map(visibleBox);
  boxes.forEach((a, index) => {
    for (const b of boxes.slice(index + 1)) {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (across > 2 && down > 2) {
        faults.push(`Overlapping: ${a.text} and ${b.text}`);
      }
    }
  });

  for (const control of shown(
    '[role=button], [role=switch], [role=radio], [role=checkbox], button, input, textarea',
  )) {
    control.scrollIntoView({block: 'center'});
    const {x, y, width, height} = control.getBoundingClientRect();
    const edge = root.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) {
      faults.push(`Under 48 points: ${control.ariaLabel}`);
    }
    if (
      x < edge.left ||
      x + width > edge.right + 1 ||
      !control.contains(
        document.elementFromPoint(x + width / 2, y + height / 2),
      )
    ) {
      faults.push(`Out of reach: ${control.ariaLabel}`);
    }
    if (control.scrollHeight > control.clientHeight + 2) {
      faults.push(`Clipped: ${control.ariaLabel}`);
    }
  }
  if (root.scrollTop > 0) {
    faults.push('The screen is taller than the phone and does not scroll');
  }
  shown('*').forEach(element => element.scrollTo(0, 0));
  return [...new Set(faults)];
}
