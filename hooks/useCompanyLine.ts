import type { Company } from '@/domain/member';

import { dotted } from './useStoneText';
import { useVocabulary } from './useVocabulary';

/** "Jewelry house · France" */
export function useCompanyLine() {
  const { term, country } = useVocabulary();
  return (company: Pick<Company, 'companyType' | 'country'>) =>
    dotted(term('companyType', company.companyType), country(company.country));
}
