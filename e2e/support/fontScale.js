/**
 * An init script that emulates the phone's font size setting, which react-native-web ignores. It scales each text
 * element before its first layout. The DOM does not carry the scaling props, so they are read from React's fibers.
 * `useWindowDimensions().fontScale` stays 1.
 */
export const emulateFontScale = (fontScale) => {
  const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input, textarea";
  const scaledElements = new WeakSet();

  const getTextProps = (element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    const props = {};
    for (let fiber = element[fiberKey]?.return; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      Object.assign(props, { ...fiber.memoizedProps, ...props });
    }
    return props;
  };

  const measureText = (element) => {
    const { allowFontScaling = true, maxFontSizeMultiplier = fontScale, adjustsFontSizeToFit } = getTextProps(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    return {
      element,
      adjustsFontSizeToFit,
      fontSize: parseFloat(fontSize) * scale,
      lineHeight: parseFloat(lineHeight) * scale,
    };
  };

  const shrinkToFit = ({ element, fontSize }) => {
    for (let size = fontSize; size > fontSize / 2 && element.scrollWidth > element.clientWidth; size -= 1) {
      element.style.fontSize = `${size - 1}px`;
    }
  };

  const scaleNewText = () => {
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)].filter((element) => !scaledElements.has(element));
    const texts = elements.map(measureText);
    for (const { element, fontSize, lineHeight } of texts) {
      scaledElements.add(element);
      element.style.fontSize = `${fontSize}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight}px`;
    }
    texts.filter((text) => text.adjustsFontSizeToFit).forEach(shrinkToFit);
  };

  new MutationObserver(scaleNewText).observe(document, { childList: true, subtree: true });
};
