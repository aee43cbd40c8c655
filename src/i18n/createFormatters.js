import { getCrop } from '../data/crops.js';
import { SOIL_PARAMETERS } from '../data/soilParameters.js';
import { splitIntoAcres } from '../domain/dose/area.js';
import { formatNumber } from './formatNumber.js';

const BRACKETED_SUFFIX = / \((.*)\)$/;
const NO_BREAK_SPACE = '\u00A0';
const FIELD_SUFFIXES = { kn: 'Kn', en: 'En' };

/** Returns the functions that turn dates, figures and table rows into text in `language`. */
export function createFormatters(language, t) {
  /** Reads a bilingual field of a table row: 'name' reads `nameEn` or `nameKn`. */
  const getRowText = (row, fieldName) => row[fieldName + FIELD_SUFFIXES[language]];
  const getShortName = (row) => getRowText(row, 'name').replace(BRACKETED_SUFFIX, '');
  const getNameSuffix = (row) => getRowText(row, 'name').match(BRACKETED_SUFFIX)?.[1];

  function formatMonthYear(time) {
    const date = new Date(time);
    return `${t(`month.short.${date.getMonth() + 1}`)} ${date.getFullYear()}`;
  }

  function formatDate(time) {
    return `${new Date(time).getDate()} ${formatMonthYear(time)}`;
  }

  function formatCrop(cropId) {
    const crop = getCrop(cropId);
    return [getShortName(crop), getRowText(crop, 'variant')].filter(Boolean).join(' · ');
  }

  function formatAge(fromYear, toYear) {
    const formatOrdinal = (year) => t(year <= 3 ? `ordinal.${year}` : 'ordinal.other', { year });
    const from = formatOrdinal(fromYear);
    if (toYear === null) return t('age.open', { from });
    if (toYear === fromYear) return t('age.single', { from });
    return t('age.range', { from, to: formatOrdinal(toYear) });
  }

  function formatArea(areaGuntas) {
    const { acres, guntas } = splitIntoAcres(areaGuntas);
    const parts = [];
    if (acres > 0) parts.push(t('count.acres', { count: acres }));
    if (guntas > 0) parts.push(t('count.guntas', { count: guntas }));
    return parts.join(' ');
  }

  /** Returns the area or plant count of a recommendation, with the age where it has one. */
  function formatSize({ mode, areaGuntas, plantCount, ageFromYear, ageToYear }) {
    const size =
      mode === 'area' ? formatArea(areaGuntas) : t('count.plants', { count: plantCount });
    return ageFromYear === null ? size : `${size} · ${formatAge(ageFromYear, ageToYear)}`;
  }

  function formatFigure({ numberText, unit }) {
    return `${formatNumber(numberText)}${NO_BREAK_SPACE}${t(`unit.${unit}`)}`;
  }

  function formatSoilAmount(nutrientId, amount) {
    const { unit } = SOIL_PARAMETERS[nutrientId];
    return unit === '%' ? `${amount}%` : `${amount} ${t(`unit.${unit}`)}`;
  }

  return {
    getRowText,
    getShortName,
    getNameSuffix,
    formatMonthYear,
    formatDate,
    formatCrop,
    formatAge,
    formatArea,
    formatSize,
    formatFigure,
    formatSoilAmount,
  };
}
