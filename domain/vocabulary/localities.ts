/** Places that buyers ask for by name and that no country code stands for. */
export const LOCALITIES = ['kashmir', 'africa'] as const;
export type Locality = (typeof LOCALITIES)[number];

/** The countries that lie wholly inside each. */
export const COUNTRIES_WITHIN: Record<Locality, string[]> = {
  kashmir: [],
  africa: `AO BF BI BJ BW CD CF CG CI CM CV DJ DZ EG EH ER ET GA GH GM GN GQ GW KE KM LR LS LY MA MG
    ML MR MU MW MZ NA NE NG RW SC SD SL SN SO SS ST SZ TD TG TN TZ UG ZA ZM ZW`.split(/\s+/),
};
