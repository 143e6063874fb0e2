import { parseBeat } from '../src/core/parseBeat';
import { combineHash, convertHashToFraction } from '../src/core/random';
import {
  expect,
  openApp,
  readOutputPeak,
  reloadApp,
  tapTargets,
  test,
  touchDown,
  touchMove,
  touchUp,
} from './support';

const SEED = Number(process.env.RANDOM_INPUT_SEED ?? 20270110);
const ACTION_COUNT = 2000;
const TEST_TIMEOUT_MS = 25 * 60_000;
const BACK_CONTROL_NAME = /^(Back|Cancel|Close|Done)$/;

function createRandom(seed) {
  let drawCount = 0;
  return () => convertHashToFraction(combineHash(seed, (drawCount += 1)));
}

/** The centers of the controls that a finger can reach. */
function listControls(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('button, input, [role], [data-testid]')]
      .map(element => {
        const { x, y, width, height } = element.getBoundingClientRect();
        const center = { x: x + width / 2, y: y + height / 2 };
        const name = element.ariaLabel ?? element.textContent;
        const topElement = document.elementFromPoint(center.x, center.y);
        return element.contains(topElement) && { ...center, name };
      })
      .filter(Boolean),
  );
}

async function performRandomAction(page, random) {
  const { width, height } = page.viewportSize();
  const getPoint = () => ({ x: random() * width, y: random() * height });
  const controls = await listControls(page);
  const backControl = controls.find(({ name }) => BACK_CONTROL_NAME.test(name));
  const otherControls = controls.filter(control => control !== backControl);
  const { x, y } =
    otherControls[Math.floor(random() * otherControls.length)] ?? getPoint();

  // A screen with few controls is left sooner, so most actions reach the editor.
  const backProbability = (4 / controls.length) ** 2;
  const draw = random();
  if (backControl !== undefined && random() < backProbability) {
    await tapTargets(page, { x: backControl.x, y: backControl.y });
  } else if (draw < 0.45) {
    await tapTargets(page, { x, y });
  } else if (draw < 0.8) {
    await tapTargets(page, getPoint());
  } else if (draw < 0.87) {
    await tapTargets(page, getPoint(), getPoint(), getPoint());
  } else {
    await touchDown(page, { x, y });
    await touchMove(page, getPoint());
    await touchMove(page, getPoint());
    await touchUp(page);
  }
}

/** Never taps Back, because leaving the editor would silence a stuck note too. */
async function tapStopOrCloseSheet(page) {
  const control = (await listControls(page)).find(({ name }) =>
    /^(Stop|Cancel|Close|Done)$/.test(name),
  );
  if (control !== undefined) {
    await tapTargets(page, { x: control.x, y: control.y });
  }
}

async function readStoredValues(page) {
  return page.evaluate(async () => {
    const { storage } = window.preview;
    return storage.getMany(await storage.getAllKeys());
  });
}

test('survives 2,000 random taps, drags and Back presses', async ({ page }) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const random = createRandom(SEED);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, 'pro,sample-library');
  // Chromium would take a sideways drag for a swipe back to the blank page.
  const session = await page.context().newCDPSession(page);
  await session.send('Page.resetNavigationHistory');

  for (let index = 0; index < ACTION_COUNT; index += 1) {
    await performRandomAction(page, random);
  }

  await test.step('no sound is stuck once playback has stopped', async () => {
    await expect
      .poll(async () => {
        await tapStopOrCloseSheet(page);
        return readOutputPeak(page);
      })
      .toBeLessThan(0.0001);
  });

  await test.step('every stored beat is valid and listed', async () => {
    await reloadApp(page);
    await expect(page.getByRole('button', { name: 'New Beat' })).toBeEnabled();
    const values = await readStoredValues(page);
    const beatKeys = Object.keys(values).filter(key => key.startsWith('beat/'));
    for (const key of [...beatKeys, ...('draft' in values ? ['draft'] : [])]) {
      expect(parseBeat(JSON.parse(values[key])).error).toBeUndefined();
    }
    const listedKeys = JSON.parse(values.index).rows.map(
      ([id]) => `beat/${id}`,
    );
    expect(listedKeys.sort()).toEqual(beatKeys.sort());
  });
});
