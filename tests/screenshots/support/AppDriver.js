const { createTranslator } = require('../../../src/i18n/translator');
const { BREAKPOINTS } = require('../../../src/theme/metrics');
const { getControl, getVisibleText } = require('../../support/browser');

// A launch includes seeding the scenario.
const LAUNCH_TIMEOUT_MS = 90_000;
const LONGEST_TOAST_MS = 7000;

/** Runs in the page. Scrolls the last visible scroll view, and returns whether it moved. */
function scrollLastView(pageCount) {
  const view = [...document.querySelectorAll('div')].findLast(
    (element) =>
      element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto',
  );
  if (!view) return false;
  const { scrollTop } = view;
  view.scrollTop += pageCount * view.clientHeight;
  return view.scrollTop !== scrollTop;
}

/**
 * Operates the preview in any language and window size. A `key` is a translation key. Every action
 * resolves once the app is idle again.
 */
class AppDriver {
  constructor(page, language) {
    this.page = page;
    this.t = createTranslator(language).t;
  }

  waitUntilIdle() {
    return this.page.evaluate(() => window.pageMonitor.waitUntilIdle());
  }

  waitForText(key) {
    return getVisibleText(this.page, this.t(key)).first().waitFor();
  }

  async openUrl(url) {
    await this.page.goto(url);
    await this.page
      .locator('[role="heading"]')
      .first()
      .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
    await this.waitUntilIdle();
  }

  /** Navigates to `url` without a reload. */
  async followLink(url) {
    await this.page.evaluate((newUrl) => {
      window.history.pushState(null, '', newUrl);
      window.dispatchEvent(new PopStateEvent('popstate'));
    }, url);
    await this.waitUntilIdle();
  }

  async pressLocator(locator, clickOptions) {
    await locator.click(clickOptions);
    await this.waitUntilIdle();
  }

  /** Presses the first control called `name`. It scrolls to one that a list has not mounted. */
  async pressControl(role, name) {
    const control = this.page.getByRole(role, { name }).first();
    let canScroll = true;
    while (canScroll && (await control.count()) === 0) canScroll = await this.scrollPages(1);
    await this.pressLocator(control);
  }

  /** Presses the first button whose name contains the text of `key`. */
  pressRow(key, params) {
    return this.pressControl('button', this.t(key, params));
  }

  /** Where a list and its detail both have the button, this presses the detail's. */
  pressButton(key, params) {
    return this.pressLocator(getControl(this.page, this.t(key, params)).last());
  }

  pressRadio(key) {
    return this.pressLocator(getControl(this.page, this.t(key), 'radio'));
  }

  pressCheckbox(key) {
    return this.pressLocator(getControl(this.page, this.t(key), 'checkbox'));
  }

  openTab(tabName) {
    return this.pressLocator(getControl(this.page, this.t(`common.tabs.${tabName}`), 'tab'));
  }

  openMenu() {
    return this.pressButton('common.actions.more');
  }

  goBack() {
    return this.pressButton('common.actions.back');
  }

  closeForm() {
    return this.pressButton('common.actions.close');
  }

  cancelDialog() {
    return this.pressButton('common.actions.cancel');
  }

  async closeSheet() {
    const backdrop = getControl(this.page, this.t('common.actions.close')).last();
    await this.pressLocator(backdrop, { position: { x: 4, y: 4 } });
    await this.page.locator('[role="dialog"]').waitFor({ state: 'detached' });
  }

  /** Returns to the list of a SplitView, which a wide window shows already. */
  async closeDetail() {
    if (this.page.viewportSize().width < BREAKPOINTS.splitWidth) await this.goBack();
  }

  async fillField(key, text, params) {
    await getControl(this.page, this.t(key, params), 'textbox').fill(text);
    await this.waitUntilIdle();
  }

  async fillSearch(text) {
    await this.page.getByRole('searchbox').last().fill(text);
    await this.waitUntilIdle();
  }

  async pickDate(key, date) {
    await this.pressControl('button', `${this.t(key)}, `);
    await this.page.locator('input[type="date"]').fill(date);
    await this.pressButton('common.actions.done');
  }

  /** Presses the button `key`, and gives its file picker `file`: a path or a Playwright payload. */
  async pickFile(key, file) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(key),
    ]);
    await fileChooser.setFiles(file);
    await this.page.locator('[aria-busy="true"]').waitFor({ state: 'detached' });
    await this.waitUntilIdle();
  }

  async enterPasscode(digits) {
    for (const digit of digits) await getControl(this.page, digit).click();
    await this.waitUntilIdle();
  }

  /** Scrolls by `pageCount` times the view's height, and resolves to whether the view moved. */
  async scrollPages(pageCount) {
    const hasMoved = await this.page.evaluate(scrollLastView, pageCount);
    await this.waitUntilIdle();
    return hasMoved;
  }

  async scrollToStart() {
    while (await this.scrollPages(-100));
  }

  /** A virtualised list grows as its rows are measured, so one scroll may fall short. */
  async scrollToEnd() {
    while (await this.scrollPages(100));
  }

  async advanceClock(durationMs) {
    await this.page.clock.fastForward(durationMs);
    await this.waitUntilIdle();
  }

  dismissToast() {
    return this.advanceClock(LONGEST_TOAST_MS);
  }

  /**
   * Holds the SQL statements of `runSteps`, from the first that contains `sqlText`, which keeps a
   * loading or busy state on screen.
   */
  async pauseDatabase(runSteps, sqlText = '') {
    await this.page.evaluate((text) => window.pageMonitor.pauseDatabase(text), sqlText);
    await runSteps();
    await this.page.evaluate(() => window.pageMonitor.resumeDatabase());
    await this.waitUntilIdle();
  }
}

module.exports = { AppDriver };
