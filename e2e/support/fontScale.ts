import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/**
 * Multiplies the font size and line height of all mounted text, as a phone's
 * text size setting does, until the returned function is called.
 */
export async function emulateFontScale(
  page: Page,
  fontScale: number,
): Promise<() => Promise<void>> {
  const styleSheet = await page.evaluateHandle(scale => {
    // react-native-web drops the props that limit scaling, so they are read from React's tree.
    function getMaxScale(element: Element): number {
      const [, firstFiber] =
        Object.entries(element).find(([key]) =>
          key.startsWith('__reactFiber'),
        ) ?? [];
      for (let fiber: Fiber | null = firstFiber; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) {
          return 1;
        }
        if (props?.maxFontSizeMultiplier) {
          return props.maxFontSizeMultiplier;
        }
      }
      return scale;
    }

    const textElements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span',
    );
    const style = document.createElement('style');
    style.textContent = Array.from(textElements, (element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const multiplier = Math.min(scale, getMaxScale(element));
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${multiplier}) !important;
        line-height: calc(${lineHeight} * ${multiplier}) !important;
      }`;
    }).join('');
    return document.head.appendChild(style);
  }, fontScale);
  return () => styleSheet.evaluate(style => style.remove());
}
