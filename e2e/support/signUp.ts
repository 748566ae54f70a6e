import { pressButton } from './pages.ts';

/** Goes from Welcome through the e-mail code and Pseudo setup. */
export async function signUpByEmail(page, api, pseudo) {
  const address = `${pseudo.toLowerCase()}@example.org`;
  await page.getByRole('textbox', { name: 'E-mail' }).fill(address);
  await pressButton(page, 'Send me a code');
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
  const [email] = await api.callApi('GET', `/dev/emails?to=${address}`);
  await page.getByRole('textbox', { name: 'Code' }).fill(/\d{6}/.exec(email.text)[0]);
  await page.getByRole('textbox', { name: 'Pseudo' }).fill(pseudo);
  await pressButton(page, 'Join the race');
}
