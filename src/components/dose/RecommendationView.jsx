import Deferred from '../Deferred.jsx';
import AdviceNotices from './AdviceNotices.jsx';
import ApplicationCard from './ApplicationCard.jsx';
import DoseHero from './DoseHero.jsx';
import PhosphorusChoice from './PhosphorusChoice.jsx';
import PurchaseCard from './PurchaseCard.jsx';
import SourceLine from './SourceLine.jsx';
import TargetCard from './TargetCard.jsx';

/** One recommendation, then `children`. With `onSelectSource`, DAP can be replaced. */
export default function RecommendationView({ soilTest, recommendation, onSelectSource, children }) {
  return (
    <>
      <DoseHero recommendation={recommendation} />
      <PurchaseCard recommendation={recommendation}>
        {onSelectSource && (
          <PhosphorusChoice
            soilTest={soilTest}
            recommendation={recommendation}
            onSelect={onSelectSource}
          />
        )}
      </PurchaseCard>
      <Deferred>
        <ApplicationCard recommendation={recommendation} />
        <AdviceNotices soilTest={soilTest} recommendation={recommendation} />
        <TargetCard soilTest={soilTest} recommendation={recommendation} />
        <SourceLine recommendation={recommendation} />
        {children}
      </Deferred>
    </>
  );
}
