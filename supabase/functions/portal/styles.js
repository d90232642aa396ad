import { MUTED, TEXT } from '../_shared/invoicing/paper/colors.js';
import { SIGNATURE } from '../_shared/invoicing/signature.js';

const OUTLINE = '#868C98';
const DANGER = '#B3160C';

// `only light` disables Android's automatic dark theme, which would hide dark signature strokes.
export const portalStyles = ({ accent }) => `
:root { color-scheme: only light; }
[hidden], .problem:empty { display: none !important; }
button { min-height: 52px; padding: 8px 16px; border: 0; border-radius: 12px; color: ${TEXT}; background: #E6E8EE; font: inherit; font-weight: 700; cursor: pointer; }
button:active, button:disabled { opacity: .6; }
button.main { border: 1px solid ${accent.ink}; color: ${accent.onFill}; background: ${accent.fill}; }
button.link { min-height: 44px; padding: 0 12px; color: ${accent.ink}; background: none; }
.spread { display: flex; align-items: center; justify-content: space-between; }

.panel { display: grid; gap: 16px; max-width: 860px; margin: 24px auto; padding: 40px 48px 48px; border-radius: 16px; background: #fff; font-size: 16px; overflow-wrap: anywhere; }
.panel > * { min-width: 0; }
.panel h2 { margin-bottom: -10px; font-size: 22px; }
.panel h2.approved { color: #14692F; }
.panel h2.declined, .problem { color: ${DANGER}; }
.panel blockquote { margin-top: 6px; padding-left: 12px; border-left: 3px solid #D3D7DE; }
.panel .spread { margin: -10px -12px -5px 0; }
.quiet { color: ${MUTED}; font-weight: 400; }
label, .label { font-size: 15px; font-weight: 700; }
label { display: block; margin-bottom: 6px; }
input, textarea, #signature { display: block; width: 100%; border: 1px solid ${OUTLINE}; border-radius: 12px; color: ${TEXT}; background: #fff; font: inherit; }
input, textarea { min-height: 48px; padding: 12px; }
textarea { resize: vertical; }
.problem { margin-top: 6px; font-size: 15px; font-weight: 700; }
#signature { height: 170px; outline: 0; background: #FAFBFC; cursor: crosshair; touch-action: none; -webkit-user-select: none; user-select: none; }
#signature * { pointer-events: none; }
#signature line { stroke: ${OUTLINE}; stroke-dasharray: 3 4; }
#signature text { fill: ${MUTED}; font-size: 13px; text-anchor: middle; }
#signature path { fill: none; stroke: ${SIGNATURE.ink}; stroke-width: ${SIGNATURE.penWidth}; stroke-linecap: round; stroke-linejoin: round; }
.choices { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; margin-top: 4px; }

a.picture { cursor: zoom-in; }
a.picture[href$="#video"]::after { content: 'Play'; position: absolute; top: 50%; left: 50%; transform: translate(-50%, -50%); padding: 12px 24px; border-radius: 24px; color: #fff; background: rgba(0, 0, 0, .72); font-weight: 700; }
#enlarged { width: 100%; height: 100%; max-width: none; max-height: none; padding: 0; border: 0; color: #fff; background: #000; }
#enlarged[open] { display: flex; flex-direction: column; }
#enlarged .spread { padding: 6px 4px 6px 16px; }
#enlarged h2 { flex: 1; font-size: 17px; }
#enlarged button { color: #fff; }
html:has(#enlarged[open]) { overflow: hidden; }
#stage { display: flex; flex: 1; overflow: auto; outline: 0; }
#stage .picture { min-width: 0; margin: auto; background: #000; width: calc(var(--zoom, 1) * min(100%, (100dvh - 56px) * var(--shape))); }

@media screen and (max-width: 700px) {
  .panel { margin: 12px 0 0; padding: 24px 16px 32px; border-radius: 0; }
}
@media print {
  .panel { display: none; }
}`;
