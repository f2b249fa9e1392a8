/** Prints from a hidden frame, since expo-print on the web prints the app's own page. */
export async function printHtml(html: string): Promise<void> {
  document.querySelector('iframe[name=print]')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { name: 'print', srcdoc: html });
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
