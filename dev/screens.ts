/**
 * Every screen, under the kind of member who opens it. `:name` stands for a record's id. The
 * accessibility tour and the benchmark both go by it.
 */
// prettier-ignore
export const SCREENS = {
  guest: ['/welcome', '/sign-up', '/code', '/reset'],
  newcomer: ['/onboarding'],
  pending: ['/verification'],
  unpaid: ['/paywall'],
  reviewer: ['/review'],
  buyer: [
    '/discover', '/discover?q=unheated ceylon sapphire 2-3ct', '/stone/:listing', '/company/:seller',
    '/compare', '/shortlist', '/finder', '/finder/new', '/finder/:requirement', '/messages',
    '/chat/:thread', '/notices', '/seller', '/seller/apply', '/account', '/account/profile',
    '/account/company', '/account/password', '/account/phone', '/account/subscription',
    '/account/notifications', '/account/blocked', '/account/delete',
  ],
  seller: [
    '/seller', '/seller/stock', '/seller/edit/new', '/seller/edit/:listing', '/seller/import',
    '/seller/photos', '/seller/incoming', '/seller/incoming/:requirement',
    '/seller/respond/:requirement', '/seller/analytics', '/seller/analytics?tab=listings',
    '/seller/analytics?tab=demand', '/seller/analytics/:listing', '/seller/analytics/requirements',
    '/account/trade',
  ],
};

export const addressOf = (screen: string, records: Record<string, { id: string }>) =>
  screen.replace(/:(\w+)/, (_, name: string) => String(records[name]?.id));
