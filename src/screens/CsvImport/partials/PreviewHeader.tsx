import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import {Notice} from '@components/molecules/Notice';
import {MAX_NEW_CATEGORY_COUNT} from '@ledger/csv/plan';
import type {CsvFile} from '../useCsvFile';
import type {PreviewState} from '../useCsvPreview';
import {FileCard} from './FileCard';
import {ForeignCurrencyChoice} from './ForeignCurrencyChoice';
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
        <ForeignCurrencyChoice
          foreignCurrency={foreignCurrency}
          isRelabeled={choices.relabelsCurrency ?? false}
          onChange={relabelsCurrency => changeChoices({relabelsCurrency})}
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
      {plan && (
        <ImportOptions plan={plan} choices={choices} onChange={changeChoices} />
      )}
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
