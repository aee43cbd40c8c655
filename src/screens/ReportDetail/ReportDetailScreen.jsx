import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import RecommendationView from '../../components/dose/RecommendationView.jsx';
import Screen from '../../components/frame/Screen.jsx';
import ScrollContent from '../../components/frame/ScrollContent.jsx';
import { useSlipSharing } from '../../components/report/useSlipSharing.jsx';
import { useReports } from '../../context/ReportsContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getLast } from '../../domain/collections.js';
import { getTestTime } from '../../domain/report/plots.js';
import CropSelector from './CropSelector.jsx';
import ReportActions from './ReportActions.jsx';
import SoilTestCard from './SoilTestCard.jsx';

function ReportDetail({ report }) {
  const { t, formatDate } = useTranslation();
  const { recommendations } = report;
  const [selectedId, setSelectedId] = useState(null);
  const recommendation =
    recommendations.find(({ id }) => id === selectedId) ?? getLast(recommendations);
  const { shareSlip, isSharing, hiddenSlip } = useSlipSharing(report, recommendation);
  const subtitle = [report.farmerName, formatDate(getTestTime(report))].filter(Boolean).join(' · ');

  return (
    <>
      {hiddenSlip}
      <Screen
        title={t('detail.title')}
        promptClipIds={['prompt_report']}
        footer={
          <Button
            icon="share-social"
            label={t('share.asImage')}
            isBusy={isSharing}
            onPress={shareSlip}
          />
        }
      >
        <ScrollContent>
          <Card title={report.plotName} subtitle={subtitle}>
            <ReportActions report={report} recommendation={recommendation} />
          </Card>
          {recommendations.length > 1 && (
            <CropSelector report={report} selected={recommendation} onSelect={setSelectedId} />
          )}
          <RecommendationView soilTest={report} recommendation={recommendation}>
            <SoilTestCard report={report} />
          </RecommendationView>
        </ScrollContent>
      </Screen>
    </>
  );
}

export default function ReportDetailScreen({ navigation, route }) {
  const isFocused = useIsFocused();
  const report = useReports().reports.find(({ id }) => id === route.params.reportId);

  useEffect(() => {
    if (!report && isFocused) navigation.goBack();
  }, [isFocused, navigation, report]);

  return report && <ReportDetail report={report} />;
}
