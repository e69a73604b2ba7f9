/**
 * Runs in the page. The browser has no font scale, so this enlarges the drawn text by the factor that a phone would
 * apply: the limits mirror the maxFontSizeMultiplier of the components. Icons and native headers do not grow.
 */
function enlargeText(fontScale) {
  function getMaxScale(element, fontSize) {
    if (
      element.closest('[role=progressbar]') ||
      (element.tagName === 'H1' && !element.closest('[style*=gap], [class*=r-gap]'))
    ) {
      return 1.1;
    }
    if (element.parentElement.role === 'tab' && fontSize < 12) {
      return 1.3;
    }
    return fontSize >= 24 ? 1.5 : 2;
  }

  const sizes = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')].map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes.filter(({ fontFamily }) => !fontFamily.includes('Ionicons'))) {
    const scale = Math.min(fontScale, getMaxScale(element, fontSize));
    Object.assign(element.style, { fontSize: `${fontSize * scale}px`, lineHeight: `${lineHeight * scale}px` });
  }
}

module.exports = { enlargeText };
