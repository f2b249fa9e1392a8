/** Shows another service's page in the system's browser sheet, where the app cannot read what is typed. */
export async function openHostedPage(url: string): Promise<void> {
  const { openBrowserAsync } = await import('expo-web-browser');
  await openBrowserAsync(url);
}
