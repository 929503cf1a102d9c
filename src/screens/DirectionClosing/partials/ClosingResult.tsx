import {useTranslation} from 'react-i18next';
import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {Figure, FigureRow} from '@components/molecules/Figure';
import {getGainColor} from '@components/molecules/gainContent';
import type {Hundredths} from '@ledger/money';

function getOutcome(gain: Hundredths): 'gain' | 'loss' | 'even' {
  if (gain === 0) {
    return 'even';
  }
  return gain > 0 ? 'gain' : 'loss';
}

interface ClosingResultProps {
  total: Hundredths;
  /** Negative for a loss. Null until a valid amount is typed. */
  gain: Hundredths | null;
}

export function ClosingResult({total, gain}: ClosingResultProps) {
  const {t} = useTranslation();
  return (
    <Card>
      <FigureRow>
        <Figure label={t('investments.invested')}>
          <Amount variant="figure" value={total} />
        </Figure>
        {gain === null ? (
          <Figure align="right" label={t('investments.closing.result')}>
            <AppText variant="figure" color="textMuted">
              —
            </AppText>
          </Figure>
        ) : (
          <Figure
            align="right"
            label={t(`investments.closing.${getOutcome(gain)}`)}>
            <Amount
              testID="closing-gain"
              variant="figure"
              signMode="always"
              value={gain}
              color={getGainColor(gain)}
            />
          </Figure>
        )}
      </FigureRow>
    </Card>
  );
}
