import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
/** An ayah is inline text, which WCAG 2.5.5 exempts from the minimum target size. */
const EXEMPT_SELECTOR = '[aria-hidden="true"], [aria-label^="Ayah "]';
const CONTROL_SELECTOR = [
  ...['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
  'input',
  'textarea',
  // react-native-web makes every Pressable focusable, with or without a role.
  'div[tabindex="0"]:not(:empty)',
].join();

/** Describes each visible control that lacks a role, a label or a 44-point target. */
export async function listControlViolations(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], exemptSelector) =>
        elements
          .filter(element => element.isConnected && !element.closest(exemptSelector))
          .map(element => ({
            hasRole: element.role !== null || element.tagName !== 'DIV',
            label:
              element.ariaLabel ??
              (document.querySelector(`label[for="${element.id}"]`) ?? element).textContent,
            width: element.offsetWidth,
            height: element.offsetHeight,
          })),
      EXEMPT_SELECTOR,
    );
  return controls.flatMap(({ hasRole, label, width, height }) => [
    ...(hasRole ? [] : [`"${label}" has no role`]),
    ...(label ? [] : [`A ${width}x${height} control has no label`]),
    ...(Math.min(width, height) >= MIN_TARGET_SIZE ? [] : [`"${label}" is ${width}x${height}`]),
  ]);
}
