import { useState } from 'react';
import Card from '../../components/Card.jsx';
import ListContent from '../../components/frame/ListContent.jsx';
import Icon from '../../components/Icon.jsx';
import ListRow from '../../components/ListRow.jsx';
import OptionRow from '../../components/OptionRow.jsx';
import Sheet from '../../components/Sheet.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';

export default function PlotSelector({ plots, selectedPlot, onSelect }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function getRowProps({ plotName, farmerName, reports }) {
    const testCount = t('count.tests', { count: reports.length });
    return {
      leading: <Icon name="location" />,
      title: plotName,
      subtitle: farmerName ? `${farmerName} · ${testCount}` : testCount,
    };
  }

  function selectPlot(plot) {
    setIsOpen(false);
    onSelect(plot.key);
  }

  return (
    <Card>
      <ListRow
        {...getRowProps(selectedPlot)}
        accessibilityHint={t('trends.choosePlot')}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('trends.choosePlot')} onClose={() => setIsOpen(false)}>
          <ListContent
            data={plots}
            initialNumToRender={8}
            renderItem={({ item }) => (
              <OptionRow
                {...getRowProps(item)}
                isSelected={item === selectedPlot}
                onPress={() => selectPlot(item)}
              />
            )}
          />
        </Sheet>
      )}
    </Card>
  );
}
