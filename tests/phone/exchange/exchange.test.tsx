import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { screen, waitFor } from 'expo-router/testing-library';

import { aWorkbook } from '../../node/features/exchange/support/files';
import { daysAgo } from '../../support/ledgers';
import { CODE, DECOY_CODE, find, findText, openApp, press, typeCode } from '../support/app';
import { picker } from '../support/fakes/expo-document-picker';
import { shared } from '../support/fakes/expo-sharing';
import { phone } from '../support/phone';

const cachedFiles = () =>
  readdirSync(join(phone.folder, 'cache'), { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );

test('a workbook comes in through the picker and leaves through the share sheet, and no copy stays', async () => {
  await openApp({ decoy: {} });
  await press('Settings', 'tab');
  await press(/^Import, From/);
  picker.choice = Buffer.from('Café', 'latin1');
  await press('Choose a file');
  await findText(/save it as CSV UTF-8/);
  expect(cachedFiles()).toEqual([]);

  picker.choice = aWorkbook({
    Data: [
      ['Date', 'Wallet', 'Note', 'Amount (USD)'],
      [daysAgo(90), 'Tin', 'Old vet bill', 80],
      [daysAgo(1), 'Tin', 'Tea ☕', 2.5],
    ],
  });
  await press('Choose a file');
  await press('Money out', 'radio');
  await find('button', /^Tin, New · 2 transactions, minus \$82\.50/);
  await findText('Latest transactions');
  expect(screen.getAllByText('Uncategorised')).toHaveLength(1);
  expect(cachedFiles()).toEqual([]);
  await press('Import 2 transactions');
  await findText('2 transactions imported');

  await press('Back');
  await press(/^Export, A file/);
  await press('Export as CSV');
  await typeCode(DECOY_CODE);
  await findText(/^Wrong code/);
  expect(shared).toEqual([]);
  await typeCode(CODE);
  await findText('File made');
  expect(shared[0].bytes.toString()).toMatch(/Expense,Tin,-2\.5,USD,,,Tea ☕.*\r\n.*Old vet bill/);
  await press('Back');
  await waitFor(() => expect(cachedFiles()).toEqual([]));
});
