const DEFAULT_FONT_SCALE_SOURCE = 'fontScale:1,';

/** Runs in the page. Scales each Text and TextInput as a phone does, within its own limits. */
function installTextScaler(fontScale) {
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

  // react-native-web drops the scaling props, so they are read from the React tree.
  function listAncestorProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    const ancestorProps = [];
    for (let fiber = element[fiberKey].return; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps) ancestorProps.push(fiber.memoizedProps);
    }
    return ancestorProps;
  }

  function scaleText(element) {
    const ancestorProps = listAncestorProps(element);
    const findProp = (name) => ancestorProps.find((props) => props[name] !== undefined)?.[name];
    if (findProp('allowFontScaling') === false) return;
    const scale = Math.min(fontScale, findProp('maxFontSizeMultiplier') ?? fontScale);
    const { fontSize, lineHeight } = Object.assign({}, ...[findProp('style')].flat(Infinity));
    if (fontSize) element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }

  const scaledElements = new WeakSet();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      if (!scaledElements.has(element)) scaleText(element);
      scaledElements.add(element);
    }
  }).observe(document, { subtree: true, childList: true });
}

/** Emulates the system text size, which a browser lacks: in text, and in useWindowDimensions. */
async function emulateFontScale(page, fontScale) {
  await page.addInitScript(installTextScaler, fontScale);
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    if (!source.includes(DEFAULT_FONT_SCALE_SOURCE)) {
      throw new Error(`${response.url()} does not contain "${DEFAULT_FONT_SCALE_SOURCE}"`);
    }
    const body = source.replaceAll(DEFAULT_FONT_SCALE_SOURCE, `fontScale:${fontScale},`);
    await route.fulfill({ contentType: 'text/javascript; charset=utf-8', body });
  });
}

module.exports = { emulateFontScale };
