import {useTranslation} from 'react-i18next';
import {Card} from '../atoms/Card';
import {AmountRow, type AmountRowContent} from '../molecules/AmountRow';
import {SectionHeader} from '../molecules/SectionHeader';

interface ArchivedRecord extends Pick<
  AmountRowContent,
  'icon' | 'title' | 'subtitle' | 'amount'
> {
  id: string;
}

interface ArchivedSectionProps {
  records: readonly ArchivedRecord[];
  onRecordPress(id: string): void;
}

/** The archived goals or directions, with what each still holds. */
export function ArchivedSection({
  records,
  onRecordPress,
}: ArchivedSectionProps) {
  const {t} = useTranslation();
  if (records.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('containers.archivedSection')} />
      <Card isList>
        {records.map(({id, ...content}) => (
          <AmountRow
            key={id}
            {...content}
            tone="neutral"
            isSigned={false}
            caption=""
            onPress={() => onRecordPress(id)}
          />
        ))}
      </Card>
    </>
  );
}
