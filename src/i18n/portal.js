export const portal = {
  title: 'Client portal',
  share: 'Share to portal',
  email: 'E-mail',
  hint: 'Your client sees this with its photos and can sign it, with no account.',
  notSynced: 'The latest changes to this have not reached the server. Open Sync to see why.',
  awaited: {
    one: '1 picture is not uploaded yet. Keep Ridgebook open until it is, so that your client sees it.',
    other:
      '%{count} pictures are not uploaded yet. Keep Ridgebook open until they are, so that your client sees them.',
  },
  link: {
    title: 'Portal link',
    lasts: 'Anyone with this link can see and sign %{number} until %{day}.',
    send: 'Send link',
    copy: 'Copy link',
    copied: 'Link copied',
    replace: 'Replace',
    replaceTitle: 'Replace the link?',
    replaceMessage: 'Every link sent so far stops working, those in e-mails too.',
    replaceAction: 'New link',
    replaced: 'New link ready',
  },
  mail: {
    title: 'E-mail %{number}',
    to: 'To',
    message: 'Message',
    hint: 'The e-mail has the amount and the portal link. Replies come to you.',
    send: 'Send',
    sent: 'Sent to %{to}',
    unsure:
      'The server did not answer, so the e-mail may or may not have gone. The status is unchanged.',
  },
};
