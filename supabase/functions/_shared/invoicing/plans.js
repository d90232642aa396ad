const PROFESSIONAL = ['sync', 'video', 'branding', 'team'];
const PREMIUM = [...PROFESSIONAL, 'roleControls', 'expenses', 'location', 'analytics'];

/** What each plan allows, cheapest first. The portal and e-mail come with `sync`. */
export const PLANS = {
  free: { invoicesPerMonth: 3, projects: 3, seats: 1, features: [] },
  professional: {
    invoicesPerMonth: Infinity,
    projects: Infinity,
    seats: 10,
    features: PROFESSIONAL,
  },
  premium: { invoicesPerMonth: Infinity, projects: Infinity, seats: 25, features: PREMIUM },
};

export const PLAN_IDS = Object.keys(PLANS);

export const planHas = (plan, feature) => PLANS[plan]?.features.includes(feature) ?? false;

/** The cheapest plan above `plan` that has the feature or raises the limit named by `need`. */
export const planThatOffers = (need, plan) =>
  PLAN_IDS.slice(PLAN_IDS.indexOf(plan) + 1).find(
    (next) => planHas(next, need) || PLANS[next][need] > PLANS[plan][need],
  );
