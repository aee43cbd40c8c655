import Card from '../../components/Card.jsx';
import Chip from '../../components/Chip.jsx';
import Message from '../../components/Message.jsx';
import WrappingRow from '../../components/WrappingRow.jsx';
import { tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';

export default function AgeCard({ ageBands, form: { values, errors, setFieldValue } }) {
  const { t, formatAge } = useTranslation();
  return (
    <Card
      title={t('crop.age')}
      subtitle={t('crop.ageHint')}
      tone={errors.ageFromYear && tones.error}
    >
      <WrappingRow role="radiogroup" minCellWidth="31%">
        {ageBands.map(({ fromYear, toYear }) => (
          <Chip
            key={fromYear}
            label={formatAge(fromYear, toYear)}
            isSelected={fromYear === values.ageFromYear}
            onPress={() => setFieldValue('ageFromYear', fromYear)}
          />
        ))}
      </WrappingRow>
      {errors.ageFromYear && <Message text={t(errors.ageFromYear)} />}
    </Card>
  );
}
