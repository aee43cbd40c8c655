import { PARAMETER_ID_BY_EXTRA } from '../../data/fertilizers.js';
import { EXTRA_PARAMETER_IDS } from '../../data/soilParameters.js';
import { parseIsoDate } from '../dates.js';
import { getComparisonValue } from '../soil/rating.js';

const NEUTRAL_PH = { min: 6.5, max: 8.5 };
const TEST_VALIDITY_YEARS = 3;

function getPhProblem({ ph, phRange }) {
  const value = phRange ? getComparisonValue(phRange) : ph;
  if (value === null) return null;
  if (value < NEUTRAL_PH.min) return 'acidic';
  return value > NEUTRAL_PH.max ? 'alkaline' : null;
}

function isTestExpired(testDate, today) {
  if (testDate === null) return false;
  const expiryDate = parseIsoDate(testDate);
  expiryDate.setFullYear(expiryDate.getFullYear() + TEST_VALIDITY_YEARS);
  return expiryDate < parseIsoDate(today);
}

/** Returns the findings of `soilTest` that `recommendation` does not treat. `today` is ISO. */
export function getAdvice(soilTest, recommendation, today) {
  const treatedIds = recommendation.lines.map((line) => PARAMETER_ID_BY_EXTRA[line.fertilizerId]);
  return {
    phProblem: getPhProblem(soilTest),
    isCarbonLow: soilTest.ocRating === 'low',
    isSaline: soilTest.extraStatuses.ec === 'saline',
    untreatedDeficiencyIds: EXTRA_PARAMETER_IDS.filter(
      (id) => soilTest.extraStatuses[id] === 'deficient' && !treatedIds.includes(id),
    ),
    isTestExpired: isTestExpired(soilTest.testDate, today),
  };
}
