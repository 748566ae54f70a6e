import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { test as appTest, expect } from '../support/fixtures.ts';

// The app is a CommonJS package, whose named exports an ES module cannot import.
const requireModule = createRequire(import.meta.url);
const { en } = requireModule('../../apps/mobile/src/i18n/en/index.ts');
const { fr } = requireModule('../../apps/mobile/src/i18n/fr/index.ts');

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

export const test = appTest.extend({
  /** The app's texts in the project's language, for finding controls. */
  texts: ({ locale }, use) => use(locale === 'fr-FR' ? fr : en),

  /** `captureScreen(page, name)` waits for loading to end, saves a picture and scans the page with axe. */
  async captureScreen({ colorScheme, locale, texts }, use) {
    await use(async (page, name, { isLoading = false } = {}) => {
      await page
        .getByRole(isLoading ? 'progressbar' : 'heading')
        .first()
        .waitFor();
      if (!isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
      // The error boundary catches a failed render, so the page reports no error.
      await expect(page.getByText(texts.common.crashTitle)).toHaveCount(0);
      expect.soft(await listSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${locale.slice(0, 2)}-${colorScheme}/${name}.png` });
    });
  },

  /** The demo's main player, with the live men's race as `race` and every race in `races`. */
  async demo({ api }, use) {
    const player = await api.signIn('player@dossard.test');
    const { races } = await player.callApi('GET', '/races');
    const { id } = races.find(({ status, category }) => status === 'live' && category === 'men');
    await use({ player, races, race: await player.callApi('GET', `/races/${id}`) });
  },
});
