import { PAGE_MARGIN_CSS, type Printer } from './printer.types';

// Spares the browser from laying the sheets out for a screen that never shows them.
const PRINT_ONLY_CSS = '@media screen { body { display: none; } }';

let lastFrame: HTMLIFrameElement | undefined;

/** The frame stays until the next one, since a phone's browser goes on reading it after `print` has returned. */
function loadFrame(html: string): Promise<HTMLIFrameElement> {
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement('iframe'));
  frame.title = 'Pages to print';
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

// In a browser, expo-print ignores the HTML that it is given and prints the app's own page.
export const printer: Printer = {
  async print(fileStem, htmlWith) {
    const frame = await loadFrame(htmlWith(PAGE_MARGIN_CSS + PRINT_ONLY_CSS));
    // "Save as PDF" names the file after the outer page.
    const { title } = document;
    document.title = fileStem;
    frame.contentWindow?.print();
    document.title = title;
  },
};
