/** Leaves for another service's page, which sends the browser back when it is done. */
export async function openHostedPage(url: string): Promise<void> {
  window.location.assign(url);
}
