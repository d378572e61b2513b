import { useTranslation } from '../../hooks/translation';
import { ChoiceRow } from '../ui/ChoiceRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { formatExcerpt } from './labels';
import { OptionRow } from './OptionRow';

/** Offers each reading of a question from parseRoster. An unanswered one has an amber edge. */
function OrderQuestion({ titleKey, question, formatReading, onAnswer }) {
  const { t } = useTranslation();
  const title = t(titleKey, { text: formatExcerpt(question.text) });
  return (
    <Section title={title}>
      <RowGroup role="radiogroup" aria-label={title} accent={question.order ? undefined : 'amber'}>
        {Object.entries(question.readings).map(([order, reading]) => (
          <ChoiceRow
            key={order}
            role="radio"
            title={formatReading(reading)}
            subtitle={t(`rosterImport.orders.${order}`)}
            isChecked={order === question.order}
            onPress={() => onAnswer(order)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The choices about how to read the file, each shown only where the file leaves it open. */
export function ReadingOptions({ sheets, draft: { roster, selectSheet, updateChoices } }) {
  const { t, formatDate } = useTranslation();
  const { sheetIndex, table, dateQuestion, nameQuestion } = roster;
  const sheetOptions = sheets.map(({ name }, index) => ({
    value: index,
    label: name,
    subtitle: t('rosterImport.sheet.position', { number: index + 1, total: sheets.length }),
    accent: 'teal',
  }));

  return (
    <>
      {dateQuestion && (
        <OrderQuestion
          titleKey="rosterImport.dateQuestion"
          question={dateQuestion}
          formatReading={(date) => formatDate(date, 'long')}
          onAnswer={(dateOrder) => updateChoices({ dateOrder })}
        />
      )}
      {nameQuestion && (
        <OrderQuestion
          titleKey="rosterImport.nameQuestion"
          question={nameQuestion}
          formatReading={({ lastName }) => formatExcerpt(lastName)}
          onAnswer={(nameOrder) => updateChoices({ nameOrder })}
        />
      )}
      {(sheets.length > 1 || !table.isHeaderRecognized) && (
        <RowGroup>
          {sheets.length > 1 && (
            <OptionRow
              label={t('rosterImport.sheet.title')}
              icon="grid"
              options={sheetOptions}
              value={sheetIndex}
              onChange={selectSheet}
            />
          )}
          {!table.isHeaderRecognized && (
            <SwitchRow
              title={t('rosterImport.hasHeader')}
              subtitle={formatExcerpt(sheets[sheetIndex].rows[0].cells.filter(Boolean).join(', '))}
              isOn={table.header !== null}
              onChange={(hasHeader) => updateChoices({ hasHeader })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
