import type { Lab } from '../vocabulary';

const REPORT_CHECKS: Partial<Record<Lab, string>> = {
  gia: 'https://www.gia.edu/report-check?reportno=',
  igi: 'https://www.igi.org/verify-your-report/?r=',
};

/** The lab's own page for a report, where the lab takes the number in a link. */
export function reportCheckUrl(lab: Lab, certNumber: string): string | null {
  const page = REPORT_CHECKS[lab];
  // Dealers write "GIA #2141 438 171"; the lab's page wants the number alone.
  const bare = certNumber.replace(new RegExp(`^${lab}\\W*|[\\s#]`, 'gi'), '');
  return page ? page + encodeURIComponent(bare) : null;
}
