export const plans = {
  title: 'Plan',
  name: { free: 'Free', professional: 'Professional', premium: 'Premium' },
  current: 'Current plan',
  choose: 'Choose %{plan}',
  changed: 'You are on %{plan}',
  unchanged: 'You are still on %{plan}',
  restore: 'Restore purchases',
  noAnswer:
    'The store has not answered, so your plan is unchanged. If you were charged, choose Restore purchases.',
  usageTitle: 'Your use of %{plan}',
  overLimit: 'Whatever is over a limit is read-only. Nothing has been deleted.',
  usage: {
    seats: { one: '%{used} of 1 seat', other: '%{used} of %{count} seats' },
    projects: '%{used} of %{count} projects',
    invoicesPerMonth: '%{used} of %{count} invoices this month',
  },
  pitch: {
    free: 'For one person on one device.',
    professional: 'For a crew and an office.',
    premium: 'For running the whole business.',
  },
  includes: {
    free: [
      '3 invoices a month and 3 projects',
      'Time-stamped, annotated photos',
      'Estimates, payments and PDFs',
      'Tasks, inventory, aging and tax figures',
    ],
    professional: [
      'Unlimited invoices and projects',
      'Cloud sync and the web dashboard',
      'Your logo, colors and template',
      'Video, client portal and e-mail',
      'Up to 10 seats',
    ],
    premium: [
      'Everything in Professional',
      'Up to 25 seats, with role controls',
      'Coordinates on photos and videos',
      'Expense tracking',
      'Profit and loss, charts and report PDFs',
    ],
  },
  downgrade: {
    title: 'Move to %{plan}?',
    toFree:
      'Nothing is deleted, but sync and portal links stop, and whatever is over Free’s limits turns read-only.',
    toPaid:
      'Nothing is deleted, but expenses and any members past the first 10 turn read-only, and new photos carry no coordinates.',
    action: 'Change plan',
  },
  notForSale: 'Buying a plan is not available in this build.',
  upgrade: {
    title: 'Upgrade to %{plan}',
    atTop: 'Plan limit reached',
    action: 'See plans',
    later: 'Not now',
    kept: 'Everything you have saved stays as it is.',
    askAdmin: 'Ask an admin of this workspace to upgrade.',
  },
  need: {
    invoicesPerMonth: 'Free includes 3 invoices a month, and this month’s are used.',
    projects: 'Free includes 3 projects. Archive one, or upgrade for as many as you need.',
    seats: 'Every seat on your plan is taken. Removing a member or an invitation frees one.',
    sync: 'Cloud sync, the client portal and e-mail come with Professional.',
    video: 'Video evidence comes with Professional.',
    branding: 'Your logo, colors and choice of template come with Professional.',
    team: 'A team of up to 10 comes with Professional.',
    roleControls: 'Changing roles and managing access per member come with Premium.',
    expenses: 'Expense tracking comes with Premium.',
    location: 'Photos carry the date and time on every plan. Coordinates come with Premium.',
    analytics: 'Profit and loss, charts and report PDFs come with Premium.',
  },
  readOnly: {
    projects:
      'This project is read-only: Free keeps your 3 oldest projects editable. Archive one of those, or upgrade.',
    invoicesPerMonth:
      'This invoice is read-only: Free keeps the first 3 invoices of each month editable. You can still share it and record payments.',
    seats:
      'You have read-only access, because this workspace has more members than its plan has seats.',
  },
};
