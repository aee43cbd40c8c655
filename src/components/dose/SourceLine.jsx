import { useTranslation } from '../../context/SettingsContext.jsx';
import { SOURCES } from '../../data/sources.js';
import Caption from '../Caption.jsx';

export default function SourceLine({ recommendation }) {
  const { t, language } = useTranslation();
  const { shortTitle, shortTitleKn = shortTitle } = SOURCES[recommendation.sourceId];
  return (
    <Caption centered size="caption">
      {t('dose.source', { title: language === 'kn' ? shortTitleKn : shortTitle })}
    </Caption>
  );
}
