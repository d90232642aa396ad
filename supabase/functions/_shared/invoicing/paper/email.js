// Mail readers drop style sheets and flex layout, so this is tables with inline styles.
import { markup } from '../html.js';
import { MUTED, TEXT, WHITE, paletteOf } from './colors.js';
import { summaryOf } from './summary.js';

const LOGO_HEIGHTS = { small: 40, medium: 56, large: 80 };

const broken = (text) => text.split(/\r?\n/).map((line, at) => [at > 0 && markup`<br>`, line]);

const paragraph = (text, style = '') =>
  Boolean(text) && markup`<p dir="auto" style="margin:0 0 16px;${style}">${broken(text)}</p>`;

function logoOf({ logo, logoSize, logoTone }, primary) {
  const plate = logoTone === 'light' ? primary.plate : WHITE;
  const size = `max-width:220px;max-height:${LOGO_HEIGHTS[logoSize] ?? LOGO_HEIGHTS.medium}px`;
  return (
    Boolean(logo) &&
    markup`<img src="${logo}" alt="" style="display:block;${size};margin:0 0 12px;padding:8px;border-radius:8px;background:${plate}">`
  );
}

/**
 * The e-mail that brings a client to a document, as `{ subject, html, text }`. It takes the document
 * renderer's `settlement` and `look` (whose `logo` may be a `cid:` address), the portal's `link`,
 * and the sender's own `message`, if any.
 */
export function documentEmail({ settlement, look }, { link, message }) {
  const { primary, accent } = paletteOf(look);
  const { title, number, figure } = summaryOf(settlement, look);
  const subject = `${title} ${number} from ${look.name}`.replace(/\s+/g, ' ');
  const action = `View ${title.toLowerCase()}`;
  const contact = [look.name, look.address, look.phone, look.email].filter(Boolean).join('\n');
  const small = `color:${MUTED};font-size:14px`;

  const html = markup`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${subject}</title></head>
<body style="margin:0;padding:16px 8px;background:#F2F2F7">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:560px;color:${TEXT};font:16px/1.45 'Helvetica Neue',Roboto,Arial,sans-serif;word-break:break-word">
  <tr><td style="padding:24px;border-radius:12px 12px 0 0;border-bottom:5px solid ${accent.fill};color:${primary.onFill};background:${primary.fill}">
    ${logoOf(look, primary)}
    <div style="font-size:22px;font-weight:700">${look.name}</div>
    <div>${title} ${number}</div>
  </td></tr>
  <tr><td style="padding:24px 24px 8px;border-radius:0 0 12px 12px;background:${WHITE}">
    ${paragraph(message)}
    <div style="${small}">${figure.label}</div>
    <div style="color:${accent.ink};font-size:34px;font-weight:700">${figure.value}</div>
    ${paragraph(figure.detail, small)}
    <p style="margin:20px 0 24px"><a href="${link}" style="display:inline-block;padding:14px 28px;border:1px solid ${accent.ink};border-radius:10px;color:${accent.onFill};background:${accent.fill};font-weight:700;text-decoration:none">${action}</a></p>
    ${paragraph(contact, `${small};padding-top:16px;border-top:1px solid #E5E7EB`)}
    ${paragraph(look.footer, small)}
  </td></tr>
</table>
</body>
</html>`;

  const sums = [subject, `${figure.label}: ${figure.value}`, figure.detail];
  const text = [
    message,
    sums.filter(Boolean).join('\n'),
    `${action}: ${link}`,
    contact,
    look.footer,
  ];
  return { subject, html: String(html), text: text.filter(Boolean).join('\n\n') };
}
