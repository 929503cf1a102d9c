import {useTranslation} from 'react-i18next';
import type {Estimate} from '@ledger/valuation';
import {FigureGrid} from '../molecules/FigureGrid';
import {getGainLabel} from '../molecules/gainContent';
import {GainText} from '../molecules/GainText';
import {InlineAmount} from '../molecules/InlineAmount';

/** What a holding is worth at a manual price, beside its gain or loss. */
export function EstimateFigures({estimate}: {estimate: Estimate}) {
  const {t} = useTranslation();
  return (
    <FigureGrid
      figures={[
        {
          label: t('crypto.estimatedValue'),
          value: <InlineAmount value={estimate.value} />,
        },
        {
          label: getGainLabel(estimate.gain, t),
          value: <GainText estimate={estimate} variant="strong" />,
        },
      ]}
    />
  );
}
