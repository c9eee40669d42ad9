import { StyleSheet, View } from 'react-native';

import { Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { Amount } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import { PostingList } from '@/features/history/components/posting-list';
import { usePremium } from '@/hooks/use-gate';
import { useCatalog, useLedgerQuery } from '@/hooks/use-vault';
import { dayText } from '@/ledger/day-text';

import { type FigureDetail, SIDE_NAMES } from '../details';
import { type FigureParts, readFigure } from '../figure.repository';
import { periodText } from '../periods';
import { readBars } from '../views.repository';
import { AXES, countText, filterText } from '../wording';
import { StatementCard, type StatementLine } from './statement-card';
import { SIDE_TONES, TrendChart } from './trend-chart';

type PartsProps = { detail: FigureDetail; figure: FigureParts };

function Headline({ detail: { kind, title, selection, side, outgoing }, figure }: PartsProps) {
  const catalog = useCatalog();
  const when = kind === 'moved' ? periodText(selection.range) : `End of ${dayText(selection.range.to)}`;
  const narrowing = AXES.map((axis) => filterText(catalog, selection, axis));
  const notes = [side && SIDE_NAMES[side], ...narrowing, countText(figure.listed.count)];
  return (
    <View role="group" aria-label="Figure" style={styles.headline}>
      <Text variant="captionBold" tone="soft" centered>
        {when}
      </Text>
      <Amount
        variant="hero"
        value={figure.value}
        currency={figure.currency}
        signed={kind === 'moved' && outgoing === undefined}
        tone={side && SIDE_TONES[side]}
      />
      <Text variant="caption" tone="soft" centered>
        {notes.filter((note) => note && note !== title).join(' · ')}
      </Text>
    </View>
  );
}

/** How a standing figure follows from the list, when the list is not all of it. */
function Reckoning({ detail: { title }, figure: { carried, listed, rates, value, currency } }: PartsProps) {
  const premium = usePremium();
  if (carried === null) return null;
  const lines: StatementLine[] = [
    { label: premium ? 'Before any transaction' : 'Before the last 30 days', value: carried, level: true },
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
    <Screen title={title} leading="back" eye lock scroll={!query.data || query.isError}>
      <Loaded query={query}>
        {({ figure, bars }) => (
          <PostingList
            filter={figure.filter}
            header={
              <>
                <Headline detail={detail} figure={figure} />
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

const styles = StyleSheet.create({ headline: { alignItems: 'center', gap: space.xs } });
