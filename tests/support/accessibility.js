const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('./browser');

const MIN_TARGET_SIZE = 44;
const FAILING_IMPACTS = ['serious', 'critical'];

/** Runs in the page. Describes each exposed control that has no name or too small a target. */
function listControlProblems(minTargetSize) {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const selector = `button, a, input, select, textarea, ${roles.map((role) => `[role="${role}"]`)}`;

  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const name = control.ariaLabel ?? control.innerText;
      const { offsetWidth: width, offsetHeight: height } = control;
      // An icon is a private-use character, which names nothing.
      if (!/[\p{L}\p{N}]/u.test(name)) return [`no name: ${control.cloneNode().outerHTML}`];
      return Math.min(width, height) < minTargetSize ? [`${width}x${height} target: ${name}`] : [];
    });
}

/** Describes each element with a serious or critical violation of an axe rule. */
async function listAxeViolations(page) {
  // Legacy mode only gives up cross-origin frames, of which the app has none, and is faster.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Checks names, targets and axe's rules. A failure names `stateName` and lets the test continue. */
async function expectAccessiblePage(page, stateName) {
  const controlProblems = await page.evaluate(listControlProblems, MIN_TARGET_SIZE);
  const axeViolations = await listAxeViolations(page);
  expect.soft([...controlProblems, ...axeViolations], stateName).toEqual([]);
}

module.exports = { expectAccessiblePage };
