import { Dimensions, type TextProps } from 'react-native';

import { getDeviceState, watchDeviceValue } from './deviceStore';

// react-native-web has no font scale: it reports 1 and ignores the props that limit the scale.

type ScaleProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

interface Fiber {
  memoizedProps: ScaleProps | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

/** The limit set by the element's own `Text` or an enclosing one, read from React's fiber tree. */
function getMaxScale(element: Element): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleText(): void {
  const { fontScale } = getDeviceState();
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach((element) => element.removeAttribute('data-scaled-text'));
  if (fontScale === 1) return;

  // Measure every element before scaling any, since nested text inherits its size.
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxScale(element));
    element.style.setProperty('--scaled-font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty(
      '--scaled-line-height',
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    );
    element.setAttribute('data-scaled-text', '');
  }
}

function reportFontScaleInDimensions(): void {
  const { get, addEventListener } = Dimensions;
  // `useWindowDimensions` needs the same object until a value changes.
  const sizesByJson = new Map<string, ReturnType<typeof get>>();

  Dimensions.get = (dimension) => {
    const size = { ...get(dimension), fontScale: getDeviceState().fontScale };
    const json = JSON.stringify(size);
    const cachedSize = sizesByJson.get(json) ?? size;
    sizesByJson.set(json, cachedSize);
    return cachedSize;
  };
  Dimensions.addEventListener = (type, handler) => {
    const reportChange = (): void =>
      handler({ window: Dimensions.get('window'), screen: Dimensions.get('screen') });
    const subscription = addEventListener(type, reportChange);
    const unsubscribe = watchDeviceValue('fontScale', reportChange);
    return {
      remove() {
        subscription.remove();
        unsubscribe();
      },
    };
  };
}

/** Applies the device's `fontScale` to text and to `Dimensions`, as the phone's setting does. */
export function simulateFontScale(): void {
  reportFontScaleInDimensions();
  watchDeviceValue('fontScale', scaleText);
  new MutationObserver(() => {
    if (getDeviceState().fontScale !== 1) scaleText();
  }).observe(document.body, { childList: true, subtree: true, attributeFilter: ['class'] });
}
