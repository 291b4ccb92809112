/** Emulates a system font scale of 2, which react-native-web lacks. It respects `maxFontSizeMultiplier`. */
export function simulateLargeText(page) {
  return page.addInitScript(() => {
    function getFontScale(element) {
      const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
      const props = element[fiberKey]?.return?.memoizedProps ?? {};
      const textProps =
        'value' in props && !element.matches('input, textarea')
          ? element[fiberKey].return.return.memoizedProps
          : props;
      return textProps.allowFontScaling === false ? 1 : (textProps.maxFontSizeMultiplier ?? 1);
    }

    new MutationObserver(() => {
      for (const element of document.querySelectorAll(
        ':is([dir=auto], [dir=auto] span, input):not([data-scaled])',
      )) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scale = getFontScale(element);
        element.dataset.scaled = 'true';
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  });
}
