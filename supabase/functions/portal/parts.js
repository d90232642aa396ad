// What the portal adds to the document. The scripts in browser/ find these by id.
import { markup } from '../_shared/invoicing/html.js';

const problem = (field) => markup`<p class="problem" id="${field}-problem" role="alert"></p>`;

export const answerForm = ({ kind }, fingerprint) => markup`
  <form class="panel" id="answer" aria-labelledby="answer-title" novalidate>
    <h2 id="answer-title">Your answer</h2>
    <p class="quiet">Approving accepts the work, prices and terms of this ${kind}. You can answer once.</p>
    <noscript><p class="problem">Turn on JavaScript in this browser to sign.</p></noscript>
    <input type="hidden" name="fingerprint" value="${fingerprint}" autocomplete="off">
    <div>
      <label for="signerName">Your name</label>
      <input id="signerName" name="signerName" autocomplete="name" dir="auto" required aria-describedby="signerName-problem">
      ${problem('signerName')}
    </div>
    <div>
      <div class="spread">
        <span class="label" id="signature-label">Your signature</span>
        <button type="button" class="link" id="clear">Clear</button>
      </div>
      <svg id="signature" role="img" tabindex="-1" aria-labelledby="signature-label" aria-describedby="signature-problem">
        <line x1="6%" x2="94%" y1="74%" y2="74%"/>
        <text x="50%" y="89%">Sign with your finger or mouse</text>
        <path/>
      </svg>
      ${problem('signature')}
    </div>
    <div>
      <label for="comment">Comment <span class="quiet">(optional)</span></label>
      <textarea id="comment" name="comment" rows="3" dir="auto" aria-describedby="comment-problem"></textarea>
      ${problem('comment')}
    </div>
    ${problem('answer')}
    <button type="button" class="main" id="reload" hidden>Reload</button>
    <div class="choices" id="choices">
      <button type="button" value="declined" data-again="Yes, decline">Decline</button>
      <button type="button" value="approved" class="main">Approve</button>
    </div>
  </form>`;

export const answerGiven = ({ decision, signerName, comment }, look) => markup`
  <section class="panel" id="answered" aria-labelledby="answer-title">
    <h2 id="answer-title" class="${decision}">${decision === 'approved' ? 'Approved' : 'Declined'} by <bdi>${signerName}</bdi></h2>
    ${Boolean(comment) && markup`<blockquote class="typed">${comment}</blockquote>`}
    <p class="quiet">Thank you. <bdi>${look.name}</bdi> has this answer, and the document cannot be signed again. To change anything, please contact them.</p>
  </section>`;

export const enlargement = markup`
  <dialog id="enlarged" aria-labelledby="enlarged-title">
    <div class="spread">
      <h2 id="enlarged-title"></h2>
      <button type="button" class="link" id="zoom"></button>
      <button type="button" class="link" id="close" autofocus>Close</button>
    </div>
    <div id="stage" tabindex="0"></div>
  </dialog>`;
