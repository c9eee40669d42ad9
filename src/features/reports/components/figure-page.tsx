import { Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { PostingList } from '@/features/history/components/posting-list';
import { usePremium } from '@/hooks/use-gate';
import { useCatalog, useLedgerQuery } from '@/hooks/use-vault';

import { type FigureDetail, SIDE_NAMES } from '../details';
import { type FigureParts, readFigure } from '../figure.repository';
import type { StatementLine } from '../statement-lines';
import { readBars } from '../views.repository';
import { AXES, countText, filterText } from '../wording';
import { Headline } from './headline';
import { StatementCard } from './statement-card';
import { SIDE_TONES, TrendChart } from './trend-chart';

type PartsProps = { detail: FigureDetail; figure: FigureParts };

function Heading({ detail: { kind, title, selection, side, outgoing }, figure }: PartsProps) {
  const catalog = useCatalog();
  const narrowing = AXES.map((axis) => filterText(catalog, selection, axis));
  const notes = [side && SIDE_NAMES[side], ...narrowing, countText(figure.listed.count)];
  return (
    <Headline
      range={selection.range}
      value={figure.value}
      currency={figure.currency}
      exact={Boolean(selection.currency)}
      signed={kind === 'moved' && outgoing === undefined}
      tone={side && SIDE_TONES[side]}
      notes={notes.filter((note) => note && note !== title).join(' · ')}
    />
  );
}

/** How a standing figure follows from the list, when the list is not all of it. */
function Reckoning({ detail: { title }, figure: { carried, listed, rates, value, currency } }: PartsProps) {
  const premium = usePremium();
  if (carried === null) return null;
  const lines: StatementLine[] = [
    {
      label: premium ? 'Opening balances' : 'Opening balances and older transactions',
      value: carried,
      level: true,
    },
    { label: 'Transactions below', value: listed.value },
  ];
  if (rates !== null) lines.push({ label: 'Rate changes', value: rates });
  lines.push({ label: title, value, level: true, result: true });
  return <StatementCard title="How it adds up" lines={lines} currency={currency} />;
}

/** A figure above the transactions that add up to it. */
export function FigurePage({ detail }: { detail: FigureDetail }) {
  const { title, selection, side } = detail;
  const query = useLedgerQuery(['report', 'figure', detail], async (reader) => ({
    figure: await readFigure(reader, detail),
    bars: side ? await readBars(reader, selection) : [],
  }));
  return (
    <Screen title={title} leading="back" scroll={!query.data || query.isError}>
      <Loaded query={query}>
        {({ figure, bars }) => (
          <PostingList
            filter={figure.filter}
            header={
              <>
                <Heading detail={detail} figure={figure} />
                <Reckoning detail={detail} figure={figure} />
                {side && bars.length > 1 && figure.listed.count > 0 && (
                  <TrendChart points={bars} sides={[side]} selection={selection} title={title} />
                )}
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
