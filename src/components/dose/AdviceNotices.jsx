import { tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getFertilizer, PARAMETER_ID_BY_EXTRA } from '../../data/fertilizers.js';
import { getAdvice } from '../../domain/dose/getAdvice.js';
import { KG_PER_TONNE } from '../../domain/dose/quantity.js';
import { roundToDecimals } from '../../domain/numbers.js';
import { useToday } from '../../hooks/useToday.js';
import Notice from '../Notice.jsx';

const joinSentences = (sentences) => sentences.filter(Boolean).join(' ');

function formatManure(t, { manureKg, plantCount, isYearly }) {
  if (!manureKg) return null;
  if (plantCount !== null) return t('advice.manurePerPlant', { kg: manureKg / plantCount });
  const quantity =
    manureKg < KG_PER_TONNE
      ? `${manureKg} ${t('unit.kg')}`
      : t('count.tonnes', { count: roundToDecimals(manureKg / KG_PER_TONNE, 1) });
  return t(isYearly ? 'advice.manurePerYear' : 'advice.manure', { quantity });
}

/** The findings that change what the farmer does, apart from the listed quantities. */
export default function AdviceNotices({ soilTest, recommendation }) {
  const { t, getShortName } = useTranslation();
  const advice = getAdvice(soilTest, recommendation, useToday());
  const { omittedExtraIds } = recommendation;
  const listParameters = (ids) => ids.map((id) => t(`parameter.${id}`).toLowerCase()).join(', ');

  const manureText = joinSentences([
    advice.isCarbonLow && t('advice.lowCarbon'),
    formatManure(t, recommendation),
  ]);
  const problemText = joinSentences([
    advice.phProblem && t(`advice.${advice.phProblem}`),
    advice.isSaline && t('advice.saline'),
    advice.untreatedDeficiencyIds.length > 0 &&
      t('advice.deficient', { nutrients: listParameters(advice.untreatedDeficiencyIds) }),
  ]);

  return (
    <>
      {omittedExtraIds.length > 0 && (
        <Notice
          tone={tones.success}
          icon="checkmark-circle"
          text={t('advice.omitted', {
            nutrients: listParameters(omittedExtraIds.map((id) => PARAMETER_ID_BY_EXTRA[id])),
            fertilizers: omittedExtraIds
              .map((id) => getShortName(getFertilizer(id)).toLowerCase())
              .join(', '),
          })}
        />
      )}
      {manureText !== '' && <Notice icon="leaf" text={manureText} />}
      {problemText !== '' && (
        <Notice icon="flask" text={`${problemText} ${t('advice.askKendra')}`} />
      )}
      {advice.isTestExpired && <Notice icon="calendar" text={t('advice.retest')} />}
    </>
  );
}
