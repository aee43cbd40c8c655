import { memo } from 'react';
import AdviceNotices from './AdviceNotices.jsx';
import ApplicationCard from './ApplicationCard.jsx';
import DensityNotice from './DensityNotice.jsx';
import DoseHero from './DoseHero.jsx';
import PhosphorusChoice from './PhosphorusChoice.jsx';
import PurchaseCard from './PurchaseCard.jsx';
import SourceLine from './SourceLine.jsx';
import TargetCard from './TargetCard.jsx';

/** One whole recommendation. With `onSelectSource`, its phosphorus source can be changed. */
export default memo(function RecommendationView({ soilTest, recommendation, onSelectSource }) {
  return (
    <>
      <DoseHero recommendation={recommendation} />
      <PurchaseCard recommendation={recommendation}>
        {recommendation.plantsPerHa !== null && (
          <DensityNotice plantsPerHa={recommendation.plantsPerHa} />
        )}
        {onSelectSource && (
          <PhosphorusChoice
            soilTest={soilTest}
            recommendation={recommendation}
            onSelect={onSelectSource}
          />
        )}
      </PurchaseCard>
      <ApplicationCard recommendation={recommendation} />
      <AdviceNotices soilTest={soilTest} recommendation={recommendation} />
      <TargetCard soilTest={soilTest} recommendation={recommendation} />
      <SourceLine recommendation={recommendation} />
    </>
  );
});
