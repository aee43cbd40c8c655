import ErrorAnchor from '../../components/ErrorAnchor.jsx';
import Field from '../../components/Field.jsx';
import Notice from '../../components/Notice.jsx';
import { tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { parseIsoDate } from '../../domain/dates.js';
import { createTypedEntry } from '../../domain/draft/soilEntry.js';
import { MAX_NAME_LENGTH } from '../../domain/report/reportFormat.js';
import DateField from './DateField.jsx';
import OptionalSection from './OptionalSection.jsx';
import RecentPlots from './RecentPlots.jsx';
import { formatEntryError, formatScanWarning } from './soilMessages.js';

const FIELD_NAMES = ['ph', 'plotName', 'farmerName', 'cardNumber', 'testDate'];

function NameField({ form: { values, errors, firstError, setFieldValue }, name, placeholder }) {
  const { t } = useTranslation();
  return (
    <ErrorAnchor fieldNames={[name]} firstError={firstError}>
      <Field
        label={t(`field.${name}`)}
        placeholder={placeholder}
        value={values[name]}
        error={errors[name] && t(errors[name], { max: MAX_NAME_LENGTH })}
        onChangeText={(text) => setFieldValue(name, text)}
      />
    </ErrorAnchor>
  );
}

/** The optional pH, names and date. */
export default function DetailsSection({ form, reading }) {
  const { t, formatDate } = useTranslation();
  const { values, errors, firstError, setFieldValue } = form;
  const phWarning = formatScanWarning(t, reading, 'ph', values.ph);
  const filledValues = [
    values.ph.text && `pH ${values.ph.text}`,
    values.plotName,
    values.farmerName,
    values.cardNumber,
    values.testDate && formatDate(parseIsoDate(values.testDate)),
  ].filter(Boolean);

  return (
    <OptionalSection
      icon="location"
      title={t('review.details')}
      summary={filledValues.join(' · ')}
      isUncertain={phWarning !== null}
      hasError={FIELD_NAMES.some((name) => errors[name])}
    >
      <ErrorAnchor fieldNames={['ph']} firstError={firstError}>
        <Field
          inputMode="decimal"
          selectTextOnFocus={values.ph.range !== null}
          label={t('parameter.ph')}
          value={values.ph.text}
          error={formatEntryError(t, 'ph', errors.ph)}
          onChangeText={(text) => setFieldValue('ph', createTypedEntry('ph', text))}
        />
      </ErrorAnchor>
      {phWarning && <Notice tone={tones.uncertain} text={phWarning} />}
      <NameField form={form} name="plotName" placeholder={t('field.defaultPlotName')} />
      <RecentPlots form={form} />
      <NameField form={form} name="farmerName" />
      <NameField form={form} name="cardNumber" />
      <ErrorAnchor fieldNames={['testDate']} firstError={firstError}>
        <DateField
          value={values.testDate}
          error={errors.testDate && t(errors.testDate)}
          onChange={(testDate) => setFieldValue('testDate', testDate)}
        />
      </ErrorAnchor>
    </OptionalSection>
  );
}
