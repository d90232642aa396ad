export const branding = {
  preview: 'Preview',
  notCopied: 'The browser did not allow copying. Copy this by hand: %{message}',
};
