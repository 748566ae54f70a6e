/** Screens lower in a stack stay in the document, hidden, and can hold the same text. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Cuts the page off from the API's HTTP routes. The app itself still loads, as it does on a phone. */
export function disconnectFromApi(page, api) {
  return page.route(`${api.url}/**`, (route) => route.abort());
}

export function reconnectToApi(page, api) {
  return page.unroute(`${api.url}/**`);
}
