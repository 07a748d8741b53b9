import { useTranslation } from 'react-i18next';

import { getAffectedSide } from '../../simulation/inspection';
import { useProcedure } from '../../store/StoreProvider';

/** Returns the sentence on the CT finding, which names the lesion's side and nothing more. */
export default function useCaseBrief() {
  const { t } = useTranslation();
  const side = useProcedure((state) => getAffectedSide(state.session.case));
  return t(`procedure.brief.${side}`);
}
