import AxeBuilder from '@axe-core/playwright';

const TOUCH_TARGET = 44;

async function axeFaults(page) {
  // The app has no frames, so axe needs no second page to gather its results in.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Runs in the page. Gives the controls of the open sheet, or else those of the screen. */
function visibleControls() {
  const top = document.querySelector('[aria-modal]') ?? document.querySelector('#app');
  return [...top.querySelectorAll('a, button, input, [tabindex]')]
    .filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]') &&
        // What scrolls takes the focus too, but is no control.
        !getComputedStyle(element).overflow.includes('auto'),
    )
    .map(element => {
      let scroller = element;
      while (scroller && getComputedStyle(scroller).overflowY !== 'auto') {
        scroller = scroller.parentElement;
      }
      return {
        name: (element.ariaLabel ?? element.innerText).trim(),
        hasRole: element.matches('a, button, input, [role]'),
        isInSentence: getComputedStyle(element).display === 'inline',
        isInRack: element.closest('[aria-label$=" elevation"]') !== null,
        scrolls: scroller !== null,
        box: element.getBoundingClientRect().toJSON(),
      };
    });
}

const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;

function controlFaults({ name, hasRole, isInSentence, isInRack, scrolls, box }, index, controls) {
  // A rack is to scale, so half a unit between two other devices has only half a target.
  const least = isInRack ? TOUCH_TARGET / 2 : TOUCH_TARGET;
  const isSmall = Math.round(Math.min(box.width, box.height)) < least;
  // What scrolls may pass under a bar.
  const rival = controls
    .slice(index + 1)
    .find(other => other.scrolls === scrolls && overlap(box, other.box));
  return [
    !name && `The control at ${box.x}, ${box.y} has no name`,
    !hasRole && `"${name}" has no role`,
    // WCAG exempts a link in a sentence.
    isSmall && !isInSentence && `"${name}" is only ${box.width} by ${box.height}`,
    rival && `"${name}" overlaps "${rival.name}"`,
  ].filter(Boolean);
}

/** Lists what axe finds serious, and each control without a role, a name or room of its own. */
export async function audit(page) {
  // Colours are only final once a sheet has faded in.
  await page.waitForFunction(() =>
    document.getAnimations().every(one => one.playState !== 'running'),
  );
  const controls = await page.evaluate(visibleControls);
  if (controls.length === 0) return ['The screen has no controls'];
  return [...(await axeFaults(page)), ...controls.flatMap(controlFaults)];
}
