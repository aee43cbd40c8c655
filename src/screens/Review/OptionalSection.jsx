import { useState } from 'react';
import Card from '../../components/Card.jsx';
import Icon from '../../components/Icon.jsx';
import ListRow from '../../components/ListRow.jsx';
import Message from '../../components/Message.jsx';
import { tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';

/** A card that starts collapsed to its `summary`. It stays open while `hasError` is true. */
export default function OptionalSection({ icon, title, summary, isUncertain, hasError, children }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (hasError && !isOpen) setIsOpen(true);
  const hidesUncertainField = isUncertain && !isOpen;

  return (
    <Card tone={hidesUncertainField && tones.uncertain}>
      <ListRow
        aria-expanded={isOpen}
        leading={<Icon name={icon} />}
        title={title}
        subtitle={isOpen || summary === '' ? t('review.optional') : summary}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {hidesUncertainField && <Message tone={tones.uncertain} text={t('uncertain.inSection')} />}
      {isOpen && children}
    </Card>
  );
}
