let frame = null;

/** Opens the browser's print dialog on a page of HTML. expo-print would print the app's own screen instead. */
export async function printPage(html) {
  // Phones' browsers read the frame while their dialog is open, so it stays until the next print.
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  frame.setAttribute('aria-hidden', 'true');
  // Some browsers print a blank page for a frame that is not displayed.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.sandbox = 'allow-same-origin allow-modals';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
