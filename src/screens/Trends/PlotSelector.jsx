import { useState } from 'react';
import Card from '../../components/Card.jsx';
import Icon from '../../components/Icon.jsx';
import ListRow from '../../components/ListRow.jsx';
import OptionRow from '../../components/OptionRow.jsx';
import SelectionSheet from '../../components/SelectionSheet.jsx';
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
        <SelectionSheet
          title={t('trends.choosePlot')}
          onClose={() => setIsOpen(false)}
          data={plots}

          renderItem={({ item }) => (
            <OptionRow
              {...getRowProps(item)}
              isSelected={item === selectedPlot}
              onPress={() => selectPlot(item)}
            />
          )}
        />
      )}
    </Card>
  );
}
