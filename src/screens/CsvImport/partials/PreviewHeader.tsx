import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import {Notice} from '@components/molecules/Notice';
import {useSettings} from '@context/settings';
import {MAX_NEW_CATEGORY_COUNT} from '@ledger/csv/plan';
import type {CsvFile} from '../useCsvFile';
import type {PreviewState} from '../useCsvPreview';
import {FileCard} from './FileCard';
import {ImportOptions} from './ImportOptions';
import {PlanSummary} from './PlanSummary';
import {QuestionCard} from './QuestionCard';

interface PreviewHeaderProps {
  file: CsvFile;
  state: PreviewState;
  onChooseFile(): void;
}

export function PreviewHeader({file, state, onChooseFile}: PreviewHeaderProps) {
  const {t} = useTranslation();
  const {currency} = useSettings();
  const {preview, roles, choices, changeRole, changeChoices} = state;
  const {plan, problem, foreignCurrency, questions = []} = preview ?? {};
  const archivedNames = plan?.archivedCategories.map(({name}) => name) ?? [];

  return (
    <>
      {preview === undefined && (
        <Notice kind="error" message={t('csv.previewFailed')} />
      )}
      {problem && (
        <Notice
          kind="error"
          message={t(`csv.problems.${problem}`, {
            limit: MAX_NEW_CATEGORY_COUNT,
          })}
        />
      )}
      <FileCard
        file={file}
        roles={roles}
        isInitiallyExpanded={Boolean(problem)}
        onChangeRole={changeRole}
        onChooseFile={onChooseFile}
      />
      {foreignCurrency && (
        <Notice
          kind="warning"
          message={t('csv.foreignCurrency', {foreignCurrency, currency})}
        />
      )}
      {preview && (
        <ImportOptions
          preview={preview}
          choices={choices}
          onChange={changeChoices}
        />
      )}
      {questions.map(question => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={choices[question.id]}
          onAnswer={answer => changeChoices({[question.id]: answer})}
        />
      ))}
      {plan && plan.movements.length > 0 && <PlanSummary plan={plan} />}
      {plan?.movements.length === 0 && (
        <EmptyState
          icon="playlist-check"
          tone="neutral"
          title={t('csv.nothing.title')}
          message={t(
            plan.alreadyRecorded.length > 0
              ? 'csv.nothing.recorded'
              : 'csv.nothing.skipped',
          )}
        />
      )}
      {archivedNames.length > 0 && (
        <Notice
          kind="info"
          message={t('csv.archivedCategories', {
            count: archivedNames.length,
            names: archivedNames.join(', '),
          })}
        />
      )}
    </>
  );
}
