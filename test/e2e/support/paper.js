import { pdfOf } from '../../support/pdf';

/** The paper that `HtmlPage` shows on the screen in front. */
export const previewOf = (page) =>
  page.locator('iframe[title="Preview"]').filter({ visible: true }).last().contentFrame();

/** Runs `action`, which makes the app print. Resolves to the PDF (see `readPdf`) and its `html`. */
export async function printedPdf(page, action) {
  const caught = await page.evaluateHandle(() => {
    const printed = { html: null };
    const standInForDialog = ({ target }) => {
      if (!target.contentWindow) return;
      target.contentWindow.print = () => {
        printed.html = target.srcdoc;
        document.removeEventListener('load', standInForDialog, true);
      };
    };
    document.addEventListener('load', standInForDialog, true);
    return printed;
  });
  await action();
  const html = await (await page.waitForFunction((printed) => printed.html, caught)).jsonValue();
  return { ...(await pdfOf(page.context().browser(), html)), html };
}
