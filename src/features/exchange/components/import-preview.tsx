import { RowCard, Section } from '@/components/cards/card';
import { ListRow } from '@/components/cards/list-row';
import { Notice } from '@/components/feedback/notice';
import { rangeText } from '@/ledger/day-text';

import type { Preview, Settings } from '../import.service';
import { withRole } from '../mapping/mapping';
import type { Table } from '../mapping/tables';
import { counted } from '../wording';
import { ColumnRoles } from './column-roles';
import { ImportedWallets } from './imported-wallets';
import { LatestEntries, LeftOutRows, NewLabels, PlanNotices } from './plan-details';
import { QuestionField } from './question-field';

type ImportPreviewProps = {
  preview: Preview;
  tables: Table[];
  onChange: (change: Partial<Settings>) => void;
};

export function ImportPreview({ preview, tables, onChange }: ImportPreviewProps) {
  const { table, layout, roles, questions, problem, answers, choices, file, plan } = preview;
  return (
    <>
      <RowCard>
        <ListRow
          icon="table"
          title={layout?.name ?? table.name}
          subtitle={file?.range ? rangeText(file.range) : counted(table.rows.length, 'row', 'rows')}
        />
      </RowCard>
      {tables.length > 1 && (
        <QuestionField
          question={{
            id: 'table',
            text: 'This file has several tables. Import them one at a time.',
            options: Object.fromEntries(tables.map(({ name }, at) => [at, name])),
            answer: String(tables.indexOf(table)),
          }}
          onAnswer={(at) => onChange({ table: tables[Number(at)], answers: {}, choices: {} })}
        />
      )}
      {problem ? <Notice kind="warning" message={problem} /> : null}
      {questions.map((question) => (
        <QuestionField
          key={question.id}
          question={question}
          onAnswer={(answer) => onChange({ answers: { ...answers, [question.id]: answer } })}
        />
      ))}
      {file && plan && (
        <>
          <PlanNotices plan={plan} history={file} />
          {plan.wallets.length > 0 && (
            <Section
              title="Wallets"
              caption="Balances after the import. Tap one to correct it, or to choose its wallet."
            >
              <ImportedWallets
                wallets={plan.wallets}
                choices={choices}
                onChoose={(key, choice) => onChange({ choices: { ...choices, [key]: choice } })}
              />
            </Section>
          )}
          <LeftOutRows rows={plan.leftOut} />
          <LatestEntries entries={plan.entries} />
          <NewLabels labels={plan.labels} />
        </>
      )}
      <ColumnRoles
        table={table}
        roles={roles}
        onChange={(column, role) => onChange({ answers: withRole(answers, column, role) })}
      />
    </>
  );
}
