import { safeFileName } from './fileName';

let lastFrame;

/** Opens the browser's print dialog, which also saves as PDF. The HTML names its own paper size. */
export async function sharePdf({ html, name }) {
  // Some browsers return from `print` while the dialog is open, so a frame stays until the next.
  lastFrame?.remove();
  const frame = document.createElement('iframe');
  lastFrame = frame;
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    frame.srcdoc = html;
    document.body.append(frame);
  });

  // Browsers name the saved file after the page's title.
  const { title } = document;
  document.title = safeFileName(name);
  frame.contentWindow.print();
  document.title = title;
}
