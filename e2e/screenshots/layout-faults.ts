/** Runs in the page. Lists texts that are clipped or broken within a word, and small targets. */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 43.5;
  const faults: string[] = [];

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    if (!element.closest("#root") || element.closest("svg, [aria-hidden=true]")) continue;
    for (const word of node.textContent!.matchAll(/[\p{L}\d.,]+/gu)) {
      const range = document.createRange();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      if (range.getClientRects().length > 1) faults.push(`broken word: ${word[0]}`);
    }
    const box = element.getBoundingClientRect();
    const parentBox = element.parentElement!.getBoundingClientRect();
    if (
      element.scrollWidth > element.clientWidth + 1 ||
      box.right > parentBox.right + 1 ||
      box.left < parentBox.left - 1
    ) {
      faults.push(`clipped text: ${node.textContent}`);
    }
  }

  const roles = ["button", "tab", "radio", "switch", "slider"];
  for (const control of document.querySelectorAll<HTMLElement>(
    `input:not([readonly]), ${roles.map((role) => `[role=${role}]`)}`,
  )) {
    if (control.closest("[aria-hidden=true]") || !control.checkVisibility()) continue;
    const { width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.innerText;
    if (!name) faults.push(`unnamed control: ${control.role}`);
    if (Math.min(width, height) < MIN_TARGET_SIZE) faults.push(`small target: ${name}`);
  }
  return faults;
}
