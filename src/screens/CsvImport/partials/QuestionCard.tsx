import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {Icon} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import type {Question} from '@ledger/csv/questions';
import {listAnswerOptions, type AnswerOption} from '../mappers';

interface QuestionCardProps {
  question: Question;
  /** Shown at once, while `question.answer` waits for the next preview. */
  answer: AnswerOption['value'] | undefined;
  onAnswer(answer: AnswerOption['value']): void;
}

export function QuestionCard({question, answer, onAnswer}: QuestionCardProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {id, example} = question;
  const title = t(`csv.questions.${id}`);

  return (
    <Card isList>
      <View style={styles.texts}>
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('csv.questions.example', {
            line: example.record.line,
            value: id === 'dateOrder' ? example.dateText : example.amountText,
          })}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={title}>
        {listAnswerOptions(question, t, formatter).map(({value, detail}) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === answer}
            title={t(`csv.answers.${value}`)}
            subtitle={detail}
            leading={
              <Icon
                name={value === answer ? 'radiobox-marked' : 'radiobox-blank'}
                color={value === answer ? 'link' : 'outline'}
              />
            }
            trailing={null}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.tiny,
  },
});
