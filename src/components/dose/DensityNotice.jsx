import { useTranslation } from '../../context/SettingsContext.jsx';
import { GUNTAS_PER_ACRE, GUNTAS_PER_HECTARE } from '../../domain/dose/area.js';
import Notice from '../Notice.jsx';

/** States the planting density on which the area dose of a per-plant crop rests. */
export default function DensityNotice({ plantsPerHa }) {
  const { t } = useTranslation();
  const plantsPerAcre = Math.round((plantsPerHa * GUNTAS_PER_ACRE) / GUNTAS_PER_HECTARE);
  return <Notice icon="grid" text={t('dose.density', { plantsPerAcre, plantsPerHa })} />;
}
