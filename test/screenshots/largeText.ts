/** Emulates a system font scale of 2, which react-native-web lacks. It respects `maxFontSizeMultiplier`. */
export function simulateLargeText(page) {
  return page.addInitScript(() => {
    // react-native-web does not pass the scaling props to the DOM, so they are read from the React tree.
    function getFontScale(element) {
      let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 1;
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
